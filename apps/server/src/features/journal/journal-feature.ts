import type { Feature } from "#shared/feature";

export const journalFeature: Feature = {};
