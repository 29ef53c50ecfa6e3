import type { Feature } from "#shared/feature";

export const tradesFeature: Feature = {};
