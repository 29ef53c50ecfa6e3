import type { Feature } from "@/shared/runtime/feature";

import { OutboxSender } from "./outbox-sender";
import { outboxSlice } from "./outbox-slice";
import { snapshotsSlice } from "./snapshots-slice";

export const outboxFeature: Feature = {
  name: "outbox",
  persistedSlices: [
    { slice: outboxSlice, version: 1, transientKeys: ["isSending", "failureCount"] },
    { slice: snapshotsSlice, version: 1 },
  ],
  SessionEffect: OutboxSender,
};
