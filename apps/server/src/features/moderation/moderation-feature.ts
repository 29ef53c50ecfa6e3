import type { Feature } from "#shared/feature";

export function createModerationFeature(_features: Feature[]): Feature {
  return {};
}
