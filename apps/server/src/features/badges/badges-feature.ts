import type { Feature } from "#shared/feature";

export const badgesFeature: Feature = {};
