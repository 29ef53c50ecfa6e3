import type { Feature } from "#shared/feature";

import { leaguesRoutes } from "./leagues-routes";
import { membershipRoutes } from "./membership-routes";

export const leaguesFeature: Feature = { routes: [...leaguesRoutes, ...membershipRoutes] };
