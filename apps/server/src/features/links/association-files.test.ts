import { describe, expect, test } from "vitest";

import { readConfig } from "#shared/config";
import { createTestEnvironment } from "#test/environment";
import { setUpTestServer } from "#test/test-server";

const UPLOAD_FINGERPRINT = Array(32).fill("AB").join(":");
const PLAY_FINGERPRINT = Array(32).fill("0F").join(":");
const FILE_NAMES = ["apple-app-site-association", "assetlinks.json"];

describe("a configured server", () => {
  const server = setUpTestServer({
    environment: {
      IOS_APP_IDS: "A1B2C3D4E5.app.draftinee",
      ANDROID_CERT_FINGERPRINTS: `${UPLOAD_FINGERPRINT}, ${PLAY_FINGERPRINT}`,
    },
  });
  const fetchFile = (name) => fetch(`${server.url}/.well-known/${name}`, { redirect: "error" });

  test("associates the share paths with the iOS app", async () => {
    const response = await fetchFile("apple-app-site-association");

    expect(await response.json()).toEqual({
      applinks: {
        details: [{ appIDs: ["A1B2C3D4E5.app.draftinee"], components: [{ "/": "/s/*" }] }],
      },
    });
  });

  test("associates the host with each Android signing certificate", async () => {
    const response = await fetchFile("assetlinks.json");

    expect(await response.json()).toEqual([
      {
        relation: ["delegate_permission/common.handle_all_urls"],
        target: {
          namespace: "android_app",
          package_name: "app.draftinee",
          sha256_cert_fingerprints: [UPLOAD_FINGERPRINT, PLAY_FINGERPRINT],
        },
      },
    ]);
  });

  test.each(FILE_NAMES)("serves %s as JSON", async (name) => {
    expect((await fetchFile(name)).headers.get("content-type")).toBe("application/json");
  });
});

describe("a server without app identifiers", () => {
  const server = setUpTestServer();

  test.each(FILE_NAMES)("has no %s", async (name) => {
    expect((await fetch(`${server.url}/.well-known/${name}`)).status).toBe(404);
  });
});

test.each([
  ["IOS_APP_IDS", "app.draftinee"],
  ["ANDROID_CERT_FINGERPRINTS", "AB:CD"],
  ["APP_STORE_URL", "apps.example"],
])("refuses to start with %s=%s", (name, value) => {
  const environment = { ...createTestEnvironment("postgres://localhost/unused"), [name]: value };

  expect(() => readConfig(environment)).toThrow(`${name}: must`);
});
