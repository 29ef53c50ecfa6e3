import type { Feature } from "#shared/feature";

export const activityFeature: Feature = {};
