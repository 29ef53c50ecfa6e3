import { createHash, randomUUID } from "node:crypto";

import { beforeEach, expect, test } from "vitest";

import { createSmtpMailer } from "#adapters/smtp-mailer";
import { createApiClient } from "#test/api-client";
import { createUser, markSuspended } from "#test/factories/users";
import { setUpSmtpServer } from "#test/smtp-server";
import { setUpTestServer } from "#test/test-server";

const WRONG_CODE = { error: "That code isn't right. Check it and try again." };
const UNUSABLE_CODE = { error: "That code no longer works. Ask for a new one." };

const smtp = setUpSmtpServer();
const server = setUpTestServer(() => ({
  mailer: createSmtpMailer(smtp.url, "hello@draftinee.test"),
  environment: { LOG_LEVEL: "silent" },
}));
let email;

beforeEach(async () => {
  email = generateEmail();
  await server.database.query("delete from rate_limits");
});

const generateEmail = () => `${randomUUID()}@example.test`;
const postEmail = (address = email) => server.anonymous.post("/auth/email", { email: address });
const verifyCode = (code, address = email) =>
  server.anonymous.post("/auth/verify", { email: address, code });
const getWrongCode = (code) => (code === "000000" ? "000001" : "000000");
const runConcurrently = (count, task) => Promise.all(Array.from({ length: count }, () => task()));

async function requestCode(address = email) {
  await postEmail(address);
  const { source } = smtp.messages.findLast(({ recipients }) => recipients.includes(address));
  return source.match(/sign-in code is (\d{6})/)[1];
}

async function signIn(address = email) {
  return verifyCode(await requestCode(address), address);
}

test("signs a new user in with the mailed code", async () => {
  const { body } = await signIn();

  expect((await createApiClient(server.url, body.token).get("/me")).body).toMatchObject({
    email,
    handle: null,
  });
});

test("signs an existing user in, ignoring letter case and spaces", async () => {
  const user = await createUser(server);
  const code = await requestCode(user.email);

  const { body } = await verifyCode(
    ` ${code.slice(0, 3)} ${code.slice(3)}`,
    ` ${user.email.toUpperCase()} `,
  );

  expect(body.user.id).toBe(user.id);
});

test("mails the trimmed, lowercased address", async () => {
  await postEmail(" Sam+Films@Example.test ");

  expect(smtp.messages[0].recipients).toEqual(["sam+films@example.test"]);
});

test.each([
  "sam",
  "sam@example.test, maya@example.test",
  "sam@example.test\r\nBcc: maya@example.test",
])("refuses the address %j", async (address) => {
  expect((await postEmail(address)).body).toEqual({ error: "Enter a valid email address" });
});

test("responds alike for an address with and without an account", async () => {
  const listResponses = async (address) => [
    await verifyCode("123456", address),
    await postEmail(address),
    await verifyCode(getWrongCode(await requestCode(address)), address),
  ];
  const user = await createUser(server);

  expect(await listResponses(user.email)).toEqual(await listResponses(email));
});

test("stores neither the code nor its unkeyed hash", async () => {
  const code = await requestCode();

  const { rows } = await server.database.query(
    "select code_hash from sign_in_codes where email = $1",
    [email],
  );

  expect(rows[0].code_hash.includes(code)).toBe(false);
  expect(rows[0].code_hash).not.toEqual(createHash("sha256").update(code).digest());
});

test("accepts the right code on the fifth attempt", async () => {
  const code = await requestCode();
  await runConcurrently(4, () => verifyCode(getWrongCode(code)));

  expect((await verifyCode(code)).status).toBe(200);
});

test("refuses the right code on the sixth attempt", async () => {
  const code = await requestCode();
  await runConcurrently(5, () => verifyCode(getWrongCode(code)));

  expect((await verifyCode(code)).body).toEqual(UNUSABLE_CODE);
});

test("checks only 5 of 30 concurrent attempts", async () => {
  const code = await requestCode();

  const responses = await runConcurrently(30, () => verifyCode(getWrongCode(code)));

  expect(responses.filter(({ body }) => body.error === WRONG_CODE.error)).toHaveLength(5);
});

test("accepts a code once when it is sent concurrently", async () => {
  const code = await requestCode();

  const responses = await runConcurrently(4, () => verifyCode(code));

  expect(responses.filter(({ status }) => status === 200)).toHaveLength(1);
});

test.each([
  [9, 200],
  [10, 400],
])("answers a code that is %i minutes old with status %i", async (ageMinutes, expectedStatus) => {
  const code = await requestCode();
  await server.database.query(
    "update sign_in_codes set expires_at = expires_at - make_interval(mins => $1)",
    [ageMinutes],
  );

  expect((await verifyCode(code)).status).toBe(expectedStatus);
});

test("gives a new code its own attempts", async () => {
  const code = await requestCode();
  await runConcurrently(5, () => verifyCode(getWrongCode(code)));

  expect((await signIn()).status).toBe(200);
});

test("refuses a sixth code for one address in 15 minutes", async () => {
  await runConcurrently(5, postEmail);

  expect((await postEmail(email.toUpperCase())).body).toEqual({
    error: "Too many tries. Try again in 15 minutes.",
  });
});

test("refuses a 31st code for one address in a day", async () => {
  for (let windowIndex = 0; windowIndex < 6; windowIndex++) {
    await runConcurrently(5, postEmail);
    await server.database.query("update rate_limits set expire = expire - 900000");
  }

  expect((await postEmail()).status).toBe(429);
  expect(smtp.messages).toHaveLength(30);
});

test("signs in 50 guests from one IP address", async () => {
  const responses = await runConcurrently(50, () => signIn(generateEmail()));

  expect(responses.filter(({ status }) => status === 200)).toHaveLength(50);
});

test("mails only 200 codes for one IP address", async () => {
  for (let batch = 0; batch < 3; batch++)
    await runConcurrently(70, () => postEmail(generateEmail()));

  expect(smtp.messages).toHaveLength(200);
});

test("says that the mail was not sent when SMTP is down", async () => {
  smtp.isDown = true;

  expect(await postEmail()).toEqual({
    status: 503,
    body: { error: "We couldn't send the email. Try again in a few minutes." },
  });
});

test("keeps the previous code when a new one cannot be sent", async () => {
  const code = await requestCode();
  smtp.isDown = true;
  await postEmail();

  expect((await verifyCode(code)).status).toBe(200);
});

test("refuses a suspended user", async () => {
  const user = await createUser(server);
  await markSuspended(server, user);

  expect((await signIn(user.email)).status).toBe(403);
});
