import type { Feature } from "@/shared/runtime/feature";

export const leaguesFeature: Feature = { name: "leagues" };
