import { expect, test } from "vitest";

import { createTestEnvironment } from "#test/environment";

import { readConfig } from "./config";

const environment = createTestEnvironment("postgres://localhost/draftinee");

test("names each missing or invalid variable", () => {
  expect(() => readConfig({ ...environment, SMTP_URL: "", AUTH_SECRET: "short" })).toThrow(
    "Invalid configuration:\n  SMTP_URL: is not set\n  AUTH_SECRET: must have at least 32 characters",
  );
});

test("defaults the contact address to the mail sender's", () => {
  expect(readConfig(environment).CONTACT_EMAIL).toBe("hello@draftinee.test");
});
