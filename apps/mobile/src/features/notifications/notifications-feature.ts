import type { Feature } from "@/shared/runtime/feature";

import { BellButton } from "./bell-button";
import { NotificationsSync } from "./notifications-sync";
import { permissionSlice } from "./permission-slice";

export const notificationsFeature: Feature = {
  name: "notifications",
  persistedSlices: [{ slice: permissionSlice, version: 1, transientKeys: ["permission"] }],
  SessionEffect: NotificationsSync,
  HeaderAction: BellButton,
};
