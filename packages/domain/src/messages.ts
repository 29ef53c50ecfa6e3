export const MAX_MESSAGE_LENGTH = 4000;
export const MAX_GROUP_TITLE_LENGTH = 60;
/** The count includes the group's creator. */
export const GROUP_MEMBER_COUNT = { min: 2, max: 50 } as const;

type ReadPosition = { userId: string; lastReadSequence: number };

/** Returns the members, other than its sender, who have read `message`. */
export function listReaders<Member extends ReadPosition>(
  message: { senderId: string; sequence: number },
  members: readonly Member[],
): Member[] {
  return members.filter(
    (member) => member.userId !== message.senderId && member.lastReadSequence >= message.sequence,
  );
}
