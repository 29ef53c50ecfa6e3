import { expect, test } from "vitest";

import { createApiClient } from "#test/api-client";
import { createUser, markSuspended } from "#test/factories/users";
import { setUpServerWithSocialSignIn } from "#test/social-sign-in-server";

const { server, fakeProvider, signIn } = setUpServerWithSocialSignIn();

const getLastRefreshToken = () => `refresh-${fakeProvider.tokenRequests.at(-1).code}`;

function verifyLastCode({ email, linkToken }) {
  const code = server.sentMail.at(-1).subject.slice(0, 6);
  return server.anonymous.post("/auth/verify", { email, code, linkToken });
}

test.each([
  ["google", { email_verified: true, hd: "example.test" }],
  ["apple", { email_verified: true }],
  ["apple", { email_verified: "true" }],
])("links %s with %j to the account of its address", async (provider, claims) => {
  const { id, email } = await createUser(server);

  expect((await signIn(provider, { ...claims, email })).user.id).toBe(id);
});

test.each([
  ["google", { email_verified: true }],
  ["google", { email_verified: false, hd: "example.test" }],
  ["apple", { email_verified: "false" }],
  ["apple", { email_verified: null }],
])("asks for an email code before linking %s with %j", async (provider, claims) => {
  const { email } = await createUser(server);

  expect(await signIn(provider, { ...claims, email })).toEqual({
    status: "emailCodeSent",
    email,
    linkToken: expect.any(String),
  });
});

test("asks for an email code before creating an account for an unverified address", async () => {
  expect((await signIn("google", { email: "new@example.test" })).status).toBe("emailCodeSent");
});

test("needs no further email code once one has verified the address", async () => {
  const { id, email } = await createUser(server);
  await verifyLastCode(await signIn("google", { sub: "verified-later", email }));

  expect((await signIn("google", { sub: "verified-later", email })).user.id).toBe(id);
});

test("links nothing when the owner of the address signs in without the link token", async () => {
  const { email } = await createUser(server);
  await signIn("google", { sub: "other-person", email });
  await verifyLastCode({ email });

  expect((await signIn("google", { sub: "other-person", email })).status).toBe("emailCodeSent");
});

test("links nothing when the email code verified another address", async () => {
  const claims = { sub: "other-address", email: "first@example.test" };
  const { linkToken } = await signIn("google", claims);
  await server.anonymous.post("/auth/email", { email: "second@example.test" });
  await verifyLastCode({ email: "second@example.test", linkToken });

  expect((await signIn("google", claims)).status).toBe("emailCodeSent");
});

test("keeps the account when the provider's address changes", async () => {
  const { user } = await signIn("google", { sub: "renamed", email: "old@gmail.com" });

  expect((await signIn("google", { sub: "renamed", email: "new@gmail.com" })).user.id).toBe(
    user.id,
  );
});

test("refuses a new identity with no address", async () => {
  expect(await signIn("apple", { email: undefined })).toEqual({
    error: "That account has no email address. Use an email code.",
  });
});

test("takes a new user's name from Apple's first callback", async () => {
  const user = JSON.stringify({ name: { firstName: "Sam", lastName: "Okafor" } });

  expect((await signIn("apple", {}, { user })).user.displayName).toBe("Sam Okafor");
});

test("keeps an existing user's name", async () => {
  const { email } = await createUser(server, { displayName: "Sam" });

  const { user } = await signIn("google", { email, hd: "example.test", name: "Samuel Okafor" });

  expect(user.displayName).toBe("Sam");
});

test("refuses a suspended user", async () => {
  const { user } = await signIn("apple", { sub: "suspended" });
  await markSuspended(server, user);

  expect((await signIn("apple", { sub: "suspended" })).error).toContain("suspended");
});

test("does not store Apple's refresh token in plain text", async () => {
  await signIn("apple");

  const { rows } = await server.database.query("select * from identities");

  expect(JSON.stringify(rows)).not.toContain(getLastRefreshToken());
});

test("account deletion revokes Apple's refresh token", async () => {
  const { token } = await signIn("apple");

  await createApiClient(server.url, token).delete("/me");

  await expect
    .poll(() => fakeProvider.revocationRequests)
    .toMatchObject([{ client_id: "fake-apple-client", token: getLastRefreshToken() }]);
});

test("account deletion frees the identity for a new account", async () => {
  const { token, user } = await signIn("google", { sub: "deleted" });

  await createApiClient(server.url, token).delete("/me");

  expect((await signIn("google", { sub: "deleted" })).user.id).not.toBe(user.id);
});

test("account deletion removes the pending code and link token of the address", async () => {
  const user = await createUser(server);
  await signIn("google", { email: user.email });

  await user.delete("/me");

  const { rows } = await server.database.query(
    "select email from sign_in_codes union all select payload::text from one_time_tokens",
  );
  expect(JSON.stringify(rows)).not.toContain(user.email);
});
