import type { Feature } from "#shared/feature";
import { defineRoute, type Route } from "#shared/http/route";

import { deleteAccount } from "./account-service";

export function createAccountRoutes(features: Feature[]): Route[] {
  return [
    defineRoute({
      operationId: "deleteAccount",
      method: "delete",
      path: "/me",
      access: "session",
      handle: (context, { userId }) => deleteAccount(context, features, userId),
    }),
  ];
}
