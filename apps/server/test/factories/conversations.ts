import { randomUUID } from "node:crypto";

import { createUsers } from "./users";

async function createConversation([creator, ...invitees], fields) {
  const memberIds = invitees.map((user) => user.id);
  const { body: conversation } = await creator.post("/conversations", { memberIds, ...fields });
  const path = `/conversations/${conversation.id}`;
  return { conversation, path, members: [creator, ...invitees] };
}

/** `members[0]` opens the conversation. Without `members`, two users are created. */
export async function createDirectChat(server, members) {
  return createConversation(members ?? (await createUsers(server, 2)), { type: "dm" });
}

/** `members[0]` owns the group. Without `members`, three users are created. */
export async function createGroupChat(server, members, title = "Matinee Club") {
  return createConversation(members ?? (await createUsers(server, 3)), { type: "group", title });
}

export function postMessage(sender, { path }, body, clientId = randomUUID()) {
  return sender.post(`${path}/messages`, { clientId, body });
}

/** Returns the texts of the newest page of messages, newest first. */
export async function listMessageBodies(viewer, { path }) {
  const { body: page } = await viewer.get(`${path}/messages`);
  return page.items.map((message) => message.body);
}
