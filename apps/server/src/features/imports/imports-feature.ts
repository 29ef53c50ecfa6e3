import type { Feature } from "#shared/feature";

export const importsFeature: Feature = {};
