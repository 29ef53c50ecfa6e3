import type { Feature } from "#shared/feature";

export const thoughtsFeature: Feature = {};
