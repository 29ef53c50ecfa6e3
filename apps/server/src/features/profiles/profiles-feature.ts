import type { Feature } from "#shared/feature";

import { followRoutes } from "./follow-routes";

export const profilesFeature: Feature = { routes: followRoutes };
