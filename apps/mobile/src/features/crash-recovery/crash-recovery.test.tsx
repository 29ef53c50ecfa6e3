import { createTestApp, pressControl } from "@test/test-app";
import { screen } from "@testing-library/react-native";

const error = new Error("render failed");

function createThrowingComponent() {
  return jest.fn(() => {
    throw error;
  });
}

beforeEach(() => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, "error").mockImplementation(() => {});
});

describe("a screen that throws", () => {
  async function openThrowingScreen() {
    const app = createTestApp({ DatePicker: createThrowingComponent() });
    await app.open("/leagues/new");
    return app;
  }

  test("is reported", async () => {
    const app = await openThrowingScreen();

    expect(app.services.reportError.mock.calls).toEqual([[error]]);
  });

  test("renders again after Try again", async () => {
    const app = await openThrowingScreen();
    app.services.DatePicker.mockReturnValue(null);

    await pressControl("Try again");

    expect(screen.queryByText("The reel snapped")).toBeNull();
  });

  test("can be left with Back", async () => {
    const app = await openThrowingScreen();

    await pressControl("Back");

    expect(app.getPathname()).toBe("/");
  });
});

describe("signing out after an error outside any screen", () => {
  async function openThrowingLayout() {
    const app = createTestApp({ TabNavigator: createThrowingComponent() });
    await app.open("/");
    return app;
  }

  test("leads to Sign-in", async () => {
    const app = await openThrowingLayout();

    await pressControl("Sign out");

    expect(app.getPathname()).toBe("/sign-in");
  });

  test("cancels the user's reminders", async () => {
    const { notifications } = (await openThrowingLayout()).services;
    await notifications.scheduleReminder({ id: "draft-reminder" });

    await pressControl("Sign out");

    expect(await notifications.listReminderIds()).toEqual([]);
  });
});
