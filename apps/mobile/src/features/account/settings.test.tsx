import { advanceTime, createTestApp } from "@test/test-app";
import { act, fireEvent, screen } from "@testing-library/react-native";

import { editQueued } from "@/shared/outbox/outbox-slice";

async function openApp(url = "/settings") {
  const app = createTestApp();
  await app.open(url);
  return app;
}

/** A dialog's button follows the screen's button of the same name. */
async function pressLastButton(name) {
  await fireEvent.press(screen.getAllByRole("button", { name }).at(-1));
  await advanceTime(50);
}

test("keeps the chosen theme across a restart", async () => {
  const app = await openApp();

  await fireEvent.press(screen.getByRole("radio", { name: "Light" }));
  await app.restart("/settings");

  expect(screen.getByRole("radio", { name: "Light" })).toBeChecked();
});

test("deletes the token on sign-out", async () => {
  const app = await openApp();
  app.api.respond("signOut");

  await pressLastButton("Sign out");
  await pressLastButton("Sign out");

  expect(await app.services.tokenStore.readToken()).toBeNull();
});

test("warns before sign-out when an edit is unsent", async () => {
  const app = await openApp();
  await app.setOffline(true);
  const edit = {
    id: "edit",
    recordKey: "bio",
    endpointName: "updateCurrentUser",
    arg: { body: {} },
  };
  await act(() => app.runtime.store.dispatch(editQueued(edit)));

  await pressLastButton("Sign out");

  expect(
    screen.getByText(/^1 edit or message on this phone hasn't been sent yet/),
  ).toBeOnTheScreen();
});

test("stays signed in when Sign out everywhere cannot reach the server", async () => {
  const app = await openApp();
  await app.setOffline(true);

  await pressLastButton("Sign out everywhere");
  await pressLastButton("Sign out");

  expect(await app.services.tokenStore.readToken()).toBe("test-token");
});

test("opens the server's privacy page", async () => {
  const app = await openApp();

  await pressLastButton("Privacy policy");

  expect(app.services.openWebPage).toHaveBeenCalledWith("https://draftinee.test/privacy");
});

test("leaves no trace of the user on the phone after an account deletion", async () => {
  const app = await openApp("/settings/delete-account");
  app.api.respond("deleteAccount");

  await pressLastButton("Delete my account");
  await pressLastButton("Delete forever");

  expect(app.getPathname()).toBe("/sign-in");
  expect([...app.services.storage.items.values()].join()).not.toContain("sam@example.test");
});

test("sends no deletion when the confirmation is cancelled", async () => {
  const app = await openApp("/settings/delete-account");

  await pressLastButton("Delete my account");
  await pressLastButton("Cancel");

  expect(app.api.listRequests("deleteAccount")).toEqual([]);
});
