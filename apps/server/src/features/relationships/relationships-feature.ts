import type { Feature } from "#shared/feature";

export const relationshipsFeature: Feature = {};
