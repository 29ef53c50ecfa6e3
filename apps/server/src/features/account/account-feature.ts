import type { Feature } from "#shared/feature";

import { createAccountRoutes } from "./account-routes";
import { createDeleteAccountCommand } from "./delete-account-command";
import { createLegalPages } from "./legal-pages";

/** `features` are those whose users' data an account deletion removes, in feature order. */
export function createAccountFeature(features: Feature[]): Feature {
  return {
    routes: createAccountRoutes(features),
    createPages: createLegalPages,
    commands: [createDeleteAccountCommand(features)],
  };
}
