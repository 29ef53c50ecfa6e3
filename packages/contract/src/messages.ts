export type ChatEvent = { type: "message" };
