import { GROUP_SIZE_MESSAGE, type ConversationRecord } from "@draftinee/contract/messages";
import { GROUP_MEMBER_COUNT } from "@draftinee/domain/messages";

import type { Database, Transaction } from "#shared/database/connection";
import { runTransaction } from "#shared/database/transaction";
import type { ReportableContent } from "#shared/feature";
import { BadRequestError, ConflictError, ForbiddenError } from "#shared/http/errors";

import { publishConversationChange } from "./chat-events";
import { lockConversationAsMember } from "./conversation-access";
import { findGroupTitle, updateGroupTitle } from "./conversations-queries";
import { insertMembers, listMemberIds } from "./membership-queries";
import { removeFromConversation } from "./membership-service";
import { filterReachableUserIds } from "./message-settings-queries";

type GroupRequest = { conversationId: string; actorId: string };

async function lockGroup(
  transaction: Transaction,
  { conversationId, actorId }: GroupRequest,
): Promise<ConversationRecord> {
  const { conversation } = await lockConversationAsMember(transaction, conversationId, actorId);
  if (conversation.type === "dm") throw new ConflictError("Only a group can be changed");
  if (conversation.leagueId) {
    throw new ConflictError("This chat takes its name and members from the league");
  }
  return conversation;
}

/** Adds to the locked group those of `userIds` whom the actor may message, and skips the others. */
export async function addReachableMembers(
  transaction: Transaction,
  { conversationId, actorId }: GroupRequest,
  userIds: string[],
): Promise<void> {
  const memberIds = await listMemberIds(transaction, conversationId);
  const memberCount = new Set([...memberIds, ...userIds]).size;
  if (memberCount < GROUP_MEMBER_COUNT.min || memberCount > GROUP_MEMBER_COUNT.max) {
    throw new BadRequestError(GROUP_SIZE_MESSAGE);
  }
  const reachableIds = await filterReachableUserIds(transaction, actorId, userIds);
  if (reachableIds.length === 0) throw new ForbiddenError("You can't add the people you chose");

  await insertMembers(transaction, conversationId, reachableIds);
  await publishConversationChange(transaction, conversationId);
}

export function addGroupMembers(
  database: Database,
  request: GroupRequest,
  userIds: string[],
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    await lockGroup(transaction, request);
    await addReachableMembers(transaction, request, userIds);
  });
}

/** A member may remove themselves, which is leaving. Only the owner may remove others. */
export function removeGroupMember(
  database: Database,
  request: GroupRequest,
  userId: string,
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const group = await lockGroup(transaction, request);
    if (request.actorId !== userId && request.actorId !== group.ownerId) {
      throw new ForbiddenError("Only the group's owner can remove members");
    }
    await removeFromConversation(transaction, group, userId);
  });
}

export function renameGroup(
  database: Database,
  request: GroupRequest,
  title: string,
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const group = await lockGroup(transaction, request);
    await updateGroupTitle(transaction, group.id, title, request.actorId);
    await publishConversationChange(transaction, group.id);
  });
}

/** A report concerns the title, and a removal replaces it. */
export const reportableGroup: ReportableContent = {
  targetType: "group",
  find: findGroupTitle,
  async remove(transaction, groupId) {
    await updateGroupTitle(transaction, groupId, "Untitled group", null);
    await publishConversationChange(transaction, groupId);
  },
};
