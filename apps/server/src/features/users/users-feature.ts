import type { Feature } from "#shared/feature";

import { usersRoutes } from "./users-routes";

export const usersFeature: Feature = { routes: usersRoutes };
