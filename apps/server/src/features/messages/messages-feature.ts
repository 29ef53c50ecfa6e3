import type { Feature } from "#shared/feature";

export const messagesFeature: Feature = {};
