import type { Feature } from "#shared/feature";

export function createAccountFeature(_features: Feature[]): Feature {
  return {};
}
