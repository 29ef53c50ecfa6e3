import { SIGN_IN_RETURN_PATH } from "@draftinee/domain/auth";
import { createIdentityProviders } from "@draftinee/server/adapters/production-adapters";
import type { SocialSignIn } from "@draftinee/server/shared/ports/identity-provider";
import { Hono } from "hono";
import { html } from "hono/html";

import { buildFakeProviderEnvironment, createFakeIdentityProvider } from "./fake-identity-provider";

const PROVIDER_PATH = "/dev/identity";
const RETURN_PATH = "/dev/sign-in-return";

/** Neither the preview nor Expo Go has the app's URL scheme, so this page hands each the result. */
function renderReturnPage(requestUrl: string): ReturnType<typeof html> {
  const { hostname, search } = new URL(requestUrl);
  const { METRO_PORT = "8081" } = process.env;
  const expoGoUrl = `exp://${hostname}:${METRO_PORT}/--/${SIGN_IN_RETURN_PATH}${search}`;
  return html`<!doctype html>
    <meta name="viewport" content="width=device-width" />
    <a href="${expoGoUrl}">Return to Expo Go</a>
    <script>
      opener?.postMessage(location.href, "*");
    </script>`;
}

/** Runs the real Google and Apple adapters against a fake provider that `pages` serves. */
export function createFakeSocialSignIn(publicUrl: string): SocialSignIn & { pages: Hono } {
  return {
    providers: createIdentityProviders(buildFakeProviderEnvironment(publicUrl + PROVIDER_PATH)),
    returnUrl: publicUrl + RETURN_PATH,
    pages: new Hono()
      .route(PROVIDER_PATH, createFakeIdentityProvider().app)
      .get(RETURN_PATH, (http) => http.html(renderReturnPage(http.req.url))),
  };
}
