export const MAX_REVIEW_LENGTH = 5000;
export const MAX_REPLY_LENGTH = 1000;
export const MAX_THOUGHT_LENGTH = 500;
/** The feed shows a Thought whole, so line breaks alone could fill several screens. */
export const MAX_THOUGHT_LINE_COUNT = 12;

export const REPLY_POLICIES = ["everyone", "followers", "nobody"] as const;
export type ReplyPolicy = (typeof REPLY_POLICIES)[number];

export function canReply(
  replyPolicy: ReplyPolicy,
  viewer: { isAuthor: boolean; isFollower: boolean },
): boolean {
  if (viewer.isAuthor || replyPolicy === "everyone") return true;
  return replyPolicy === "followers" && viewer.isFollower;
}
