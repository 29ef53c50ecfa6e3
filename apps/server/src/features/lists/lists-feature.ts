import type { Feature } from "#shared/feature";

import { watchlistRoutes } from "./watchlist-routes";

export const listsFeature: Feature = { routes: watchlistRoutes };
