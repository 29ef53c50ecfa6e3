import type { Feature } from "#shared/feature";

import { movieDetailRoutes } from "./movie-detail-routes";

export const movieDetailFeature: Feature = { routes: movieDetailRoutes };
