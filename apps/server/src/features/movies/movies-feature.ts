import type { Feature } from "#shared/feature";

import { importCatalogCommand } from "./import-catalog-command";
import { moviesRoutes } from "./movies-routes";

export const moviesFeature: Feature = { routes: moviesRoutes, commands: [importCatalogCommand] };
