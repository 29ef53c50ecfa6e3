import type { Feature } from "@/shared/runtime/feature";

import { CurrentUserSync } from "./current-user-sync";

export const usersFeature: Feature = { name: "users", SessionEffect: CurrentUserSync };
