import type { Feature } from "#shared/feature";

export const profilesFeature: Feature = {};
