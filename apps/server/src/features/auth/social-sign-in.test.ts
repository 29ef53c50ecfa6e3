import { generateKeyPairSync } from "node:crypto";

import { decodeJwt, decodeProtectedHeader } from "jose";
import { describe, expect, test } from "vitest";

import { createApiClient } from "#test/api-client";
import { setUpServerWithSocialSignIn } from "#test/social-sign-in-server";

const FAILURE_URL = "draftinee://sign-in?error=failed";
const EXPIRED_SIGN_IN = { error: "That sign-in has expired. Try again." };

const { server, fakeProvider, startSignIn, authorizeUser, sendCallback, completeSignIn, signIn } =
  setUpServerWithSocialSignIn();

const getReturnUrl = async () => sendCallback("google", await authorizeUser("google"));

test("offers the configured providers", async () => {
  expect((await server.anonymous.get("/auth/options")).body).toEqual({
    providers: ["apple", "google"],
  });
});

describe.each(["google", "apple"])("%s", (provider) => {
  test("signs a new user in", async () => {
    const { token } = await signIn(provider, { email: "New.User@gmail.com" });

    expect((await createApiClient(server.url, token).get("/me")).body.email).toBe(
      "new.user@gmail.com",
    );
  });

  test.each([
    ["issuer", { iss: "https://other.example.test" }],
    ["audience", { aud: "other-client" }],
    ["nonce", { nonce: "other-nonce" }],
    ["expiry", { exp: 1_700_000_000 }],
  ])("refuses an ID token with a wrong %s", async (_claimName, claims) => {
    expect(await sendCallback(provider, await authorizeUser(provider, claims))).toBe(FAILURE_URL);
  });

  test.each(["exp", "nonce", "sub"])("refuses an ID token with no %s", async (claimName) => {
    const callback = await authorizeUser(provider, { [claimName]: undefined });

    expect(await sendCallback(provider, callback)).toBe(FAILURE_URL);
  });

  test("refuses an ID token with a wrong signature", async () => {
    const { privateKey } = generateKeyPairSync("rsa", { modulusLength: 2048 });

    expect(await sendCallback(provider, await authorizeUser(provider, {}, privateKey))).toBe(
      FAILURE_URL,
    );
  });
});

test("accepts Google's issuer without its scheme", async () => {
  expect((await signIn("google", { iss: "accounts.google.com" })).status).toBe("signedIn");
});

test("asks Apple to post the name and email to our callback", async () => {
  const { searchParams } = await startSignIn("apple");

  expect(Object.fromEntries(searchParams)).toMatchObject({
    response_type: "code",
    response_mode: "form_post",
    scope: "name email",
    redirect_uri: "https://draftinee.test/auth/apple/callback",
  });
});

test("authenticates to Apple with a signed client secret", async () => {
  await signIn("apple");

  const secret = fakeProvider.tokenRequests.at(-1).client_secret;
  expect({ ...decodeProtectedHeader(secret), ...decodeJwt(secret) }).toEqual({
    alg: "ES256",
    kid: "fake-apple-key",
    iss: "fake-apple-team",
    sub: "fake-apple-client",
    aud: "https://appleid.apple.com",
    iat: expect.any(Number),
    exp: expect.any(Number),
  });
});

test.each([
  ["google", "access_denied"],
  ["apple", "user_cancelled_authorize"],
])("returns %s's %s as a cancellation", async (provider, error) => {
  const { state } = await authorizeUser(provider);

  expect(await sendCallback(provider, { state, error })).toBe(
    "draftinee://sign-in?error=cancelled",
  );
});

test.each(["state", "code"])("refuses a callback with an unknown %s", async (field) => {
  const callback = { ...(await authorizeUser("google")), [field]: "unknown" };

  expect(await sendCallback("google", callback)).toBe(FAILURE_URL);
});

test("refuses a state that was already used", async () => {
  const callback = await authorizeUser("google");
  await sendCallback("google", { ...callback, code: "unknown" });

  expect(await sendCallback("google", callback)).toBe(FAILURE_URL);
});

test("returns to the app with a code that is no session token", async () => {
  const code = new URL(await getReturnUrl()).searchParams.get("code");

  expect((await createApiClient(server.url, code).get("/me")).status).toBe(401);
});

test("refuses the app's code with another verifier", async () => {
  expect((await completeSignIn(await getReturnUrl(), "other")).body).toEqual(EXPIRED_SIGN_IN);
});

test("refuses the app's code a second time", async () => {
  const returnUrl = await getReturnUrl();
  await completeSignIn(returnUrl);

  expect((await completeSignIn(returnUrl)).body).toEqual(EXPIRED_SIGN_IN);
});

test("refuses the app's code after two minutes", async () => {
  const returnUrl = await getReturnUrl();
  await server.database.query(
    "update one_time_tokens set expires_at = expires_at - interval '2 minutes'",
  );

  expect((await completeSignIn(returnUrl)).body).toEqual(EXPIRED_SIGN_IN);
});

test("refuses the state in place of the app's code", async () => {
  const { state } = await authorizeUser("google");

  expect((await completeSignIn(`draftinee://sign-in?code=${state}`)).body).toEqual(EXPIRED_SIGN_IN);
});
