import type { Feature } from "@/shared/runtime/feature";

import { composerSlice } from "./composer-slice";
import { MessagesSync } from "./messages-sync";

export const messagesFeature: Feature = {
  name: "messages",
  persistedSlices: [{ slice: composerSlice, version: 1, transientKeys: ["sendQueue"] }],
  SessionEffect: MessagesSync,
};
