import {
  authorizationSchema,
  providerNameSchema,
  signInOptionsSchema,
  socialSignInCompletionSchema,
  socialSignInResultSchema,
  socialSignInStartSchema,
} from "@draftinee/contract/auth";
import { PROVIDER_NAMES } from "@draftinee/domain/auth";
import { Hono } from "hono";
import { bodyLimit } from "hono/body-limit";

import type { ServerContext } from "#shared/context";
import { definePublicRoute, type Route } from "#shared/http/route";

import {
  completeSocialSignIn,
  handleProviderCallback,
  startSocialSignIn,
} from "./social-sign-in-service";

const MAX_CALLBACK_BYTES = 16 * 1024;

export const socialSignInRoutes: Route[] = [
  definePublicRoute({
    operationId: "getSignInOptions",
    method: "get",
    path: "/auth/options",
    response: signInOptionsSchema,
    handle: async ({ socialSignIn }) => ({
      providers: PROVIDER_NAMES.filter((name) => socialSignIn?.providers[name]),
    }),
  }),
  definePublicRoute({
    operationId: "startSocialSignIn",
    method: "post",
    path: "/auth/social/start",
    rateLimit: { name: "social-start-ip", maxCount: 200, windowSec: 900 },
    body: socialSignInStartSchema,
    response: authorizationSchema,
    handle: (context, { body }) => startSocialSignIn(context, body),
  }),
  definePublicRoute({
    operationId: "completeSocialSignIn",
    method: "post",
    path: "/auth/social/complete",
    body: socialSignInCompletionSchema,
    response: socialSignInResultSchema,
    handle: (context, { body }) => completeSocialSignIn(context, body),
  }),
];

/** Google calls back with a query string, and Apple with a posted form. */
export function createCallbackPages(context: ServerContext): Hono {
  const limitBodySize = bodyLimit({
    maxSize: MAX_CALLBACK_BYTES,
    onError: (http) => http.body(null, 413),
  });
  return new Hono().on(["GET", "POST"], "/auth/:provider/callback", limitBodySize, async (http) => {
    const { data: provider } = providerNameSchema.safeParse(http.req.param("provider"));
    if (!provider || !context.socialSignIn) return http.notFound();

    const form = http.req.method === "POST" ? await http.req.text() : new URL(http.req.url).search;
    const parameters = await handleProviderCallback(context, provider, new URLSearchParams(form));
    const queryString = new URLSearchParams(parameters).toString();
    return http.redirect(`${context.socialSignIn.returnUrl}?${queryString}`, 303);
  });
}
