import { generateKeyPairSync, randomUUID, type KeyObject } from "node:crypto";

import type { Environment } from "@draftinee/server/shared/config";
import { Hono } from "hono";
import { html } from "hono/html";
import { SignJWT, type JWTPayload } from "jose";

type FormFields = Record<string, string>;

type FakeIdentityProvider = {
  app: Hono;
  /** Returns the code that `/token` exchanges for an ID token. `claims` replace the valid ones. */
  issueCode: (authorizationUrl: string, claims: JWTPayload, key?: KeyObject) => Promise<string>;
  tokenRequests: FormFields[];
  revocationRequests: FormFields[];
};

const GOOGLE_CLIENT_ID = "fake-google-client";
const APPLE_CLIENT_ID = "fake-apple-client";

const consentPage = html`<!doctype html>
  <meta name="viewport" content="width=device-width" />
  <title>Fake identity provider</title>
  <h1>Fake identity provider</h1>
  <form method="post">
    <p>
      <label>Email <input name="email" type="email" value="sam@draftinee.test" /></label>
    </p>
    <button>Continue</button>
    <button name="error" value="access_denied">Cancel</button>
  </form>`;

/** Returns the variables that point the real Google and Apple adapters at the fake's `baseUrl`. */
export function buildFakeProviderEnvironment(baseUrl: string): Environment {
  const { privateKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });
  return {
    GOOGLE_CLIENT_ID,
    GOOGLE_CLIENT_SECRET: "fake-google-secret",
    GOOGLE_AUTHORIZATION_URL: `${baseUrl}/authorize`,
    GOOGLE_TOKEN_URL: `${baseUrl}/token`,
    GOOGLE_JWKS_URL: `${baseUrl}/keys`,
    APPLE_SIGN_IN_SERVICES_ID: APPLE_CLIENT_ID,
    APPLE_SIGN_IN_TEAM_ID: "fake-apple-team",
    APPLE_SIGN_IN_KEY_ID: "fake-apple-key",
    APPLE_SIGN_IN_PRIVATE_KEY: privateKey.export({ type: "pkcs8", format: "pem" }).toString(),
    APPLE_SIGN_IN_URL: baseUrl,
  };
}

/** An OpenID Connect provider that signs in any address, as Google or as Apple. */
export function createFakeIdentityProvider(): FakeIdentityProvider {
  const { publicKey, privateKey } = generateKeyPairSync("rsa", { modulusLength: 2048 });
  const idTokensByCode = new Map<string, string>();
  const tokenRequests: FormFields[] = [];
  const revocationRequests: FormFields[] = [];

  async function issueCode(
    authorizationUrl: string,
    claims: JWTPayload,
    key = privateKey,
  ): Promise<string> {
    const { client_id: aud, nonce } = Object.fromEntries(new URL(authorizationUrl).searchParams);
    const iss =
      aud === APPLE_CLIENT_ID ? "https://appleid.apple.com" : "https://accounts.google.com";
    const exp = Math.floor(Date.now() / 1000) + 600;
    const idToken = await new SignJWT({ iss, aud, nonce, exp, ...claims })
      .setProtectedHeader({ alg: "RS256" })
      .sign(key);
    const code = randomUUID();
    idTokensByCode.set(code, idToken);
    return code;
  }

  const app = new Hono()
    .get("/keys", (http) => http.json({ keys: [publicKey.export({ format: "jwk" })] }))
    .get("/authorize", (http) => http.html(consentPage))
    .post("/authorize", async (http) => {
      const { redirect_uri: redirectUri, state = "" } = http.req.query();
      const { email = "", error } = await http.req.parseBody<FormFields>();
      const claims = { sub: email, email, email_verified: true, hd: email.split("@")[1] };
      const callback = new URLSearchParams({ state });
      if (error) callback.set("error", error);
      else callback.set("code", await issueCode(http.req.url, claims));
      return http.redirect(`${redirectUri}?${callback.toString()}`, 303);
    })
    .post("/token", async (http) => {
      const fields = await http.req.parseBody<FormFields>();
      tokenRequests.push(fields);
      const { code = "" } = fields;
      const idToken = idTokensByCode.get(code);
      if (!idTokensByCode.delete(code)) return http.json({ error: "invalid_grant" }, 400);
      return http.json({ id_token: idToken, refresh_token: `refresh-${code}` });
    })
    .post("/revoke", async (http) => {
      revocationRequests.push(await http.req.parseBody<FormFields>());
      return http.body(null);
    });

  return { app, issueCode, tokenRequests, revocationRequests };
}
