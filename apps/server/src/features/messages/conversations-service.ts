import { randomUUID } from "node:crypto";

import type { Conversation, NewConversation } from "@draftinee/contract/messages";

import { lockCurrentUser } from "#features/users/users-service";
import type { Database, Queryable, Transaction } from "#shared/database/connection";
import { runTransaction } from "#shared/database/transaction";
import { BadRequestError, ConflictError, ForbiddenError, NotFoundError } from "#shared/http/errors";

import { canSendMessage, NOT_FOUND_MESSAGE, UNREACHABLE_MESSAGE } from "./conversation-access";
import { findConversationHeader } from "./conversation-list-queries";
import {
  findOrInsertDirectConversation,
  insertGroup,
  lockConversation,
} from "./conversations-queries";
import { addReachableMembers } from "./groups-service";
import { insertMembers, listMembers } from "./membership-queries";

export const ID_IN_USE_MESSAGE = "That id is already in use";

type Creation = { id: string; ownerId: string; inviteeIds: string[] };

export async function getConversation(
  database: Queryable,
  conversationId: string,
  userId: string,
): Promise<Conversation> {
  const header = await findConversationHeader(database, conversationId, userId);
  if (!header) throw new NotFoundError(NOT_FOUND_MESSAGE);
  return {
    ...header,
    members: await listMembers(database, conversationId, userId),
    canSend: await canSendMessage(database, header, userId),
  };
}

/** Returns the id of the pair's conversation, which may already exist under another id. */
async function createDirectConversation(
  transaction: Transaction,
  { id, ownerId, inviteeIds }: Creation,
): Promise<string> {
  const [partnerId] = inviteeIds;
  if (!partnerId || inviteeIds.length > 1) throw new BadRequestError("Choose one other person");
  if (!(await canSendMessage(transaction, { type: "dm", memberIds: inviteeIds }, ownerId))) {
    throw new ForbiddenError(UNREACHABLE_MESSAGE);
  }

  const conversationId = await findOrInsertDirectConversation(transaction, {
    id,
    ownerId,
    partnerId,
  });
  if (!conversationId) throw new ConflictError(ID_IN_USE_MESSAGE);
  await insertMembers(transaction, conversationId, [ownerId, partnerId]);
  return conversationId;
}

/** Returns the group's id. A repeated request with the same `id` changes nothing. */
async function createGroup(
  transaction: Transaction,
  { id, ownerId, inviteeIds }: Creation,
  title: string,
): Promise<string> {
  if (await insertGroup(transaction, { id, ownerId, title })) {
    await insertMembers(transaction, id, [ownerId]);
    await addReachableMembers(transaction, { conversationId: id, actorId: ownerId }, inviteeIds);
    return id;
  }
  const existing = await lockConversation(transaction, id);
  if (existing?.type !== "group" || existing.ownerId !== ownerId) {
    throw new ConflictError(ID_IN_USE_MESSAGE);
  }
  return id;
}

export function createConversation(
  database: Database,
  userId: string,
  request: NewConversation,
): Promise<Conversation> {
  const creation = {
    id: request.id ?? randomUUID(),
    ownerId: userId,
    inviteeIds: [...new Set(request.memberIds)].filter((memberId) => memberId !== userId),
  };
  return runTransaction(database, async (transaction) => {
    await lockCurrentUser(transaction, userId);
    const conversationId =
      request.type === "dm"
        ? await createDirectConversation(transaction, creation)
        : await createGroup(transaction, creation, request.title);
    return getConversation(transaction, conversationId, userId);
  });
}
