import type { Feature } from "@/shared/runtime/feature";

export const journalFeature: Feature = { name: "journal" };
