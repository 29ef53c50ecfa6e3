import type { Feature } from "@/shared/runtime/feature";

import { activitySlice } from "./activity-slice";

export const activityFeature: Feature = {
  name: "activity",
  persistedSlices: [{ slice: activitySlice, version: 1, transientKeys: ["posts"] }],
};
