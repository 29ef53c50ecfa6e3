import type { Feature } from "#shared/feature";

export const reviewsFeature: Feature = {};
