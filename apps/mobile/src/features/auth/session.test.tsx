import { UNAUTHORIZED_CLOSE_CODE } from "@draftinee/contract/socket";
import { currentUser } from "@test/builders/users";
import { advanceTime, createTestApp, pressControl } from "@test/test-app";
import { act, screen } from "@testing-library/react-native";

async function openLeagues() {
  const app = createTestApp();
  await app.open("/leagues");
  return app;
}

describe("an expired token", () => {
  async function restartWithExpiredToken() {
    const app = await openLeagues();
    app.api.refuse("getCurrentUser", 401, "Sign in to continue");
    await app.restart("/leagues");
    return app;
  }

  test("returns to Sign-in", async () => {
    const app = await restartWithExpiredToken();

    expect(app.getPathname()).toBe("/sign-in");
  });

  test("leaves the user's address in the Email field", async () => {
    await restartWithExpiredToken();

    expect(screen.getByLabelText("Email")).toHaveDisplayValue("sam@example.test");
  });
});

test("returns to Sign-in when the server closes the socket of a revoked session", async () => {
  const app = await openLeagues();

  await act(() => app.socketServer.closeSocket(UNAUTHORIZED_CLOSE_CODE));
  await advanceTime(50);

  expect(app.getPathname()).toBe("/sign-in");
});

describe("a launch with the API unreachable", () => {
  async function restartOffline() {
    const app = await openLeagues();
    await app.setOffline(true);
    await app.restart("/profile");
    return app;
  }

  test("stays signed in", async () => {
    const app = await restartOffline();

    expect(app.getPathname()).toBe("/profile");
  });

  test("shows a toast", async () => {
    await restartOffline();

    expect(
      screen.getByText("Can't reach Draftinee. Showing what's saved on this phone."),
    ).toBeOnTheScreen();
  });
});

describe("sign-out", () => {
  async function openProfileSetup() {
    const app = createTestApp();
    app.api.respond("signOut");
    await app.open("/", { user: { ...currentUser, handle: null } });
    return app;
  }

  test("revokes the session on the server", async () => {
    const app = await openProfileSetup();

    await pressControl("Sign out");

    expect(app.api.listRequests("signOut")).toHaveLength(1);
  });

  test("returns to Sign-in with an empty Email field", async () => {
    await openProfileSetup();

    await pressControl("Sign out");

    expect(screen.getByLabelText("Email")).toHaveDisplayValue("");
  });

  test("deletes the token while offline too", async () => {
    const app = await openProfileSetup();
    await app.setOffline(true);

    await pressControl("Sign out");

    expect(await app.services.tokenStore.readToken()).toBeNull();
  });
});
