import { randomUUID } from "node:crypto";

import type { LeaguePage } from "@draftinee/contract/leagues";
import type { Conversation, Message } from "@draftinee/contract/messages";

import type { SeedContext } from "./seed-context";
import type { TestHandle } from "./test-logins";

type SeedMessage = [sender: TestHandle, ageMinutes: number, body: string];
type SeedChat = { title?: string; handles: TestHandle[]; messages: SeedMessage[] };

/** Sam is in each of these. One with a title is a group. */
const CHATS: SeedChat[] = [
  {
    handles: ["theo"],
    messages: [
      ["theo", 4300, "Do you still have my copy of Yi Yi?"],
      ["sam", 4290, "Define “have”. I'm on my third watch."],
    ],
  },
  {
    title: "Tuesday Matinee",
    handles: ["maya", "priya", "jonas"],
    messages: [
      ["priya", 1500, "The Rio is showing Heat on 35mm next week"],
      ["jonas", 1490, "Three hours, no intermission. I'm in."],
      ["sam", 1485, "Third row, aisle. You know where to find me."],
      ["maya", 42, "Got four tickets for the 7:15"],
      ["maya", 41, "You can pay me back in popcorn"],
      ["priya", 35, "Diner after? It's only right."],
    ],
  },
  {
    handles: ["maya"],
    messages: [
      ["sam", 190, "Finally saw Past Lives"],
      ["sam", 189, "You could have warned me about the last five minutes"],
      ["maya", 12, "I did. You said you don't cry at films."],
    ],
  },
];

const MESSAGES_BY_LEAGUE_NAME: Record<string, SeedMessage[]> = {
  "Opening Night": [
    ["theo", 320, "Whoever takes Dune first overall is buying the snacks"],
    ["priya", 310, "My queue is 30 films deep. Good luck, all."],
    ["sam", 300, "Auto-pick is not a personality, Priya"],
  ],
  "Back Row Society": [
    ["lena", 130, "Open to trades. Serious offers only."],
    ["sam", 125, "Is two flops and a compliment serious?"],
    ["jonas", 95, "Veto incoming"],
  ],
  "Class of 2023": [["sam", 9000, "Good season, everyone. Same time next year."]],
};

/** Each sender has read everything up to their own message. */
async function sendMessages(
  { context, members }: SeedContext,
  conversationId: string,
  messages: SeedMessage[],
): Promise<void> {
  const path = `/conversations/${conversationId}`;
  for (const [handle, ageMinutes, body] of messages) {
    const { sendRequest } = members[handle];
    const { id, sequence } = await sendRequest<Message>("post", `${path}/messages`, {
      clientId: randomUUID(),
      body,
    });
    await sendRequest("post", `${path}/read`, { sequence });
    await context.database.query(
      `with message as (
         update messages set created_at = now() - make_interval(mins => $2) where id = $1 returning *),
       notification as (
         update notifications set created_at = message.created_at from message
         where subject_id = message.conversation_id::text and notifications.body = message.body)
       update conversations set last_message_at = message.created_at from message
       where conversations.id = message.conversation_id`,
      [id, ageMinutes],
    );
  }
}

export async function seedMessages(seed: SeedContext): Promise<void> {
  const { sam } = seed.members;
  for (const { title, handles, messages } of CHATS) {
    const { id } = await sam.sendRequest<Conversation>("post", "/conversations", {
      type: title ? "group" : "dm",
      title,
      memberIds: handles.map((handle) => seed.members[handle].id),
    });
    await sendMessages(seed, id, messages);
  }

  const { items: leagues } = await sam.sendRequest<LeaguePage>("get", "/leagues");
  for (const { id, name } of leagues) {
    await sendMessages(seed, id, MESSAGES_BY_LEAGUE_NAME[name] ?? []);
  }
}
