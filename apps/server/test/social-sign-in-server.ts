import { createHash, randomUUID } from "node:crypto";

import { createIdentityProviders } from "#adapters/production-adapters";

import {
  buildFakeProviderEnvironment,
  createFakeIdentityProvider,
} from "../../../dev/stand-ins/fake-identity-provider";
import { setUpLoopbackServer } from "./loopback-server";
import { setUpTestServer } from "./test-server";

const CODE_VERIFIER = "the-app's-code-verifier";

/** A server whose real Google and Apple adapters call a loopback provider, and the app's steps. */
export function setUpServerWithSocialSignIn() {
  const fakeProvider = createFakeIdentityProvider();
  const loopback = setUpLoopbackServer(fakeProvider.app);
  const server = setUpTestServer(() => ({
    socialSignIn: {
      providers: createIdentityProviders(buildFakeProviderEnvironment(loopback.url)),
      returnUrl: "draftinee://sign-in",
    },
  }));

  async function startSignIn(provider) {
    const codeChallenge = createHash("sha256").update(CODE_VERIFIER).digest("base64url");
    const { body } = await server.anonymous.post("/auth/social/start", { provider, codeChallenge });
    return new URL(body.authorizationUrl);
  }

  /** Returns the fields of the provider's callback. */
  async function authorizeUser(provider, claims = {}, signingKey) {
    const url = await startSignIn(provider);
    const sub = randomUUID();
    const allClaims = { sub, email: `${sub}@gmail.com`, email_verified: true, ...claims };
    const code = await fakeProvider.issueCode(url.href, allClaims, signingKey);
    return { code, state: url.searchParams.get("state") };
  }

  /** Returns the URL to which the server redirects the browser. */
  async function sendCallback(provider, fields) {
    const url = `${server.url}/auth/${provider}/callback`;
    const form = new URLSearchParams(fields);
    const response = await (provider === "apple"
      ? fetch(url, { method: "POST", body: form, redirect: "manual" })
      : fetch(`${url}?${form.toString()}`, { redirect: "manual" }));
    return response.headers.get("location");
  }

  function completeSignIn(returnUrl, codeVerifier = CODE_VERIFIER) {
    const code = new URL(returnUrl).searchParams.get("code");
    return server.anonymous.post("/auth/social/complete", { code, codeVerifier });
  }

  async function signIn(provider, claims = {}, callbackFields = {}) {
    const fields = { ...(await authorizeUser(provider, claims)), ...callbackFields };
    return (await completeSignIn(await sendCallback(provider, fields))).body;
  }

  return { server, fakeProvider, startSignIn, authorizeUser, sendCallback, completeSignIn, signIn };
}
