import type { Feature } from "#shared/feature";

export const poolsFeature: Feature = {};
