import type { Feature } from "#shared/feature";

import { createExportRoutes } from "./export-routes";

/** `features` are those whose `exportUserData` the archive includes. */
export function createExportFeature(features: Feature[]): Feature {
  return { routes: createExportRoutes(features) };
}
