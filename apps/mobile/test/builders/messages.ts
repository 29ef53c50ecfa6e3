import { randomUUID } from "node:crypto";

import type { Conversation, Message } from "@draftinee/contract/messages";
import type { UserSummary } from "@draftinee/contract/users";

import { currentUser } from "./users";

/** A group that the current user owns, in which nobody has read anything. */
export function buildGroup(
  otherUsers: UserSummary[],
  overrides: Partial<Conversation> = {},
): Conversation {
  const users = [currentUser, ...otherUsers];
  return {
    id: randomUUID(),
    type: "group",
    title: "Matinee Club",
    ownerId: currentUser.id,
    leagueId: null,
    partner: null,
    memberIds: users.map((user) => user.id),
    members: users.map((user) => ({ userId: user.id, user, lastReadSequence: 0 })),
    lastMessageAt: new Date().toISOString(),
    isMuted: false,
    canSend: true,
    ...overrides,
  };
}

export function buildMessage(sender: UserSummary, overrides: Partial<Message> = {}): Message {
  return {
    id: randomUUID(),
    conversationId: randomUUID(),
    sequence: 1,
    senderId: sender.id,
    sender,
    clientId: randomUUID(),
    body: "Heat at 8?",
    createdAt: new Date().toISOString(),
    readBy: [],
    ...overrides,
  };
}
