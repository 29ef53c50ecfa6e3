import { createUser } from "@draftinee/server/test/factories/users";

import { fillField, getText, pressButton } from "../support/actions";
import { captureScreen } from "../support/capture-screen";
import { test } from "../support/fixtures";

test("sign-in", async ({ openApp }) => {
  const page = await openApp();
  await getText(page, "Continue with Apple").waitFor();
  await captureScreen(page, "sign-in");

  await fillField(page, "Email", "screens@example.test");
  await pressButton(page, "Email me a code");
  await fillField(page, "Code", "123");
  await captureScreen(page, "sign-in-code");
});

test("profile setup", async ({ openApp, server }) => {
  const page = await openApp({ ...(await createUser(server)), handle: null });
  await pressButton(page, "Continue");
  await captureScreen(page, "sign-in-profile-setup");
});
