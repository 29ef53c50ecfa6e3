import type { Feature } from "#shared/feature";

export const listsFeature: Feature = {};
