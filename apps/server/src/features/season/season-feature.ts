import type { Feature } from "#shared/feature";

export const seasonFeature: Feature = {};
