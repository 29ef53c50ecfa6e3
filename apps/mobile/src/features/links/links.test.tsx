import { currentUser } from "@test/builders/users";
import { advanceTime, createTestApp, pressControl } from "@test/test-app";
import { act, fireEvent, screen } from "@testing-library/react-native";

import { clearSession, startSession } from "@/shared/session/session";
import { tokenRefused } from "@/shared/session/session-slice";

const ID = "0b9f6f5e-3c0a-4f0e-9d55-6f1f3f1c2a77";
const SLUG = "c2hhcmVkLWxpc3Qtc2x1Zw";

async function signIn(app, user = currentUser) {
  app.api.respond("getCurrentUser", user);
  await act(() => startSession(app.runtime, { token: "new-token", user }));
  await advanceTime(50);
}

async function signOut(app) {
  await act(() => clearSession(app.runtime));
  await advanceTime(50);
}

describe("a share link", () => {
  test.each([
    [`/s/movies/${ID}`, "getMovie"],
    [`/s/reviews/${ID}`, "listReplies"],
    [`/s/users/${ID}`, "getProfile"],
    [`/s/lists/${SLUG}`, "getList"],
  ])("%s opens the screen that calls %s", async (path, operationId) => {
    const app = createTestApp();

    await app.open(`https://draftinee.test${path}`);

    const [{ params }] = app.api.listRequests(operationId);
    expect(Object.values(params)).toEqual([path.split("/").at(-1)]);
  });

  test.each([
    ["leagues", "joinLeague"],
    ["pools", "joinPool"],
  ])("to %s fills in the code for %s", async (kind, operationId) => {
    const app = createTestApp();
    await app.open(`https://draftinee.test/s/${kind}/REEL42`);

    await pressControl(/^Join/);

    expect(app.api.listBodies(operationId)).toEqual([{ inviteCode: "REEL42" }]);
  });
});

describe("a link opened while signed out", () => {
  async function openInvite() {
    const app = createTestApp();
    await app.open("/s/leagues/REEL42", { user: null });
    return app;
  }

  test("leads to Sign-in", async () => {
    expect((await openInvite()).getPathname()).toBe("/sign-in");
  });

  test("continues after sign-in and Profile setup", async () => {
    const app = await openInvite();
    await signIn(app, { ...currentUser, handle: null });
    app.api.respond("updateCurrentUser", currentUser);
    app.api.respond("getCurrentUser", currentUser);

    await fireEvent.changeText(screen.getByLabelText("Name"), "Sam");
    await fireEvent.changeText(screen.getByLabelText("Handle"), "sam");
    await pressControl("Continue");

    expect(app.getPathname()).toBe("/s/leagues/REEL42");
  });

  test("continues when the app was already running", async () => {
    const app = createTestApp();
    await app.open("/", { user: null });
    await app.navigate("/s/pools/REEL42");

    await signIn(app);

    expect(app.getPathname()).toBe("/s/pools/REEL42");
  });

  test("continues when the stored token turns out to have expired", async () => {
    const app = createTestApp();
    await app.open("/log");
    app.api.refuse("getCurrentUser", 401, "Sign in to continue");
    await app.restart("/s/leagues/REEL42");

    await signIn(app);

    expect(app.getPathname()).toBe("/s/leagues/REEL42");
  });

  test("keeps its query", async () => {
    const app = createTestApp();
    await app.open("/leagues/join?code=REEL42", { user: null });

    await signIn(app);

    expect(screen.getByDisplayValue("REEL42")).toBeOnTheScreen();
  });

  test("has Home under it", async () => {
    const app = await openInvite();
    await signIn(app);

    await pressControl("Back");

    expect(app.getPathname()).toBe("/");
  });

  test("does not open again after a sign-out", async () => {
    const app = await openInvite();
    await signIn(app);
    await signOut(app);

    await signIn(app);

    expect(app.getPathname()).toBe("/");
  });
});

test("the screen on which the server ended a deleted account's session is not reopened", async () => {
  const app = createTestApp();
  await app.open("/settings/delete-account");
  await act(async () => app.runtime.store.dispatch(tokenRefused("test-token")));
  await signOut(app);

  await signIn(app);

  expect(app.getPathname()).toBe("/");
});

describe("an unknown link", () => {
  test("leads a member to Home", async () => {
    const app = createTestApp();
    await app.open("/s/festivals/cannes");

    await pressControl("Go to Home");

    expect(app.getPathname()).toBe("/");
  });

  test("keeps the same socket when a notification opens a screen above it", async () => {
    const app = createTestApp();
    await app.open("/");
    await app.navigate("/s/festivals/cannes");

    await act(async () => app.services.notifications.tapNotification("/log"));
    await advanceTime(50);

    expect(app.socketServer.connectionCount).toBe(1);
  });

  test("leads a signed-out user to Sign-in", async () => {
    const app = createTestApp();

    await app.open("/s/festivals/cannes", { user: null });

    expect(app.getPathname()).toBe("/sign-in");
  });
});
