import type { Feature } from "@/shared/runtime/feature";

export const poolsFeature: Feature = { name: "pools" };
