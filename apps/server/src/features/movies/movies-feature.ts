import type { Feature } from "#shared/feature";

import { catalogJobs } from "./catalog-jobs";
import { importCatalogCommand } from "./import-catalog-command";
import { moviesRoutes } from "./movies-routes";

export const moviesFeature: Feature = {
  routes: moviesRoutes,
  jobs: catalogJobs,
  commands: [importCatalogCommand],
};
