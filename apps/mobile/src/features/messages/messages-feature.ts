import type { Feature } from "@/shared/runtime/feature";

export const messagesFeature: Feature = { name: "messages" };
