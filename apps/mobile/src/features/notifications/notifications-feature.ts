import type { Feature } from "@/shared/runtime/feature";

export const notificationsFeature: Feature = { name: "notifications" };
