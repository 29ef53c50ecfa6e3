import type { Feature } from "#shared/feature";

import { searchRoutes } from "./search-routes";

export const searchFeature: Feature = { routes: searchRoutes };
