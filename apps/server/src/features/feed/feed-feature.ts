import type { Feature } from "#shared/feature";

export const feedFeature: Feature = {};
