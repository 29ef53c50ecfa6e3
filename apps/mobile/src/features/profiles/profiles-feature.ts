import type { Feature } from "@/shared/runtime/feature";

export const profilesFeature: Feature = { name: "profiles" };
