import { buildPage } from "@test/builders/common";
import { buildMovieDetail } from "@test/builders/social";
import { createTestApp, pressControl } from "@test/test-app";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo, BackHandler, ScrollView, TextInput } from "react-native";
import * as KeyboardController from "react-native-keyboard-controller";

async function openLogSheet() {
  const app = createTestApp();
  const movie = buildMovieDetail();
  app.api.respond("getMovie", movie);
  app.api.respond("listLocations", buildPage([]));
  await app.open(`/movies/${movie.id}`);
  await screen.findByText("Log this film");
  await pressControl("Log this film");
  return app;
}

async function openEditedLogSheet() {
  const app = await openLogSheet();
  await fireEvent.changeText(screen.getByLabelText("Review"), "A delight");
  return app;
}

/** Returns a function that presses Android's back button, which calls the newest listener. */
function spyOnBackButton() {
  const addListener = jest.spyOn(BackHandler, "addEventListener");
  return () => act(() => addListener.mock.lastCall[1]());
}

describe("a sheet", () => {
  test("hides the screen behind it from screen readers", async () => {
    await openLogSheet();

    expect(screen.queryByText("Log this film")).toBeNull();
  });

  test("closes on Android's back button", async () => {
    const pressBackButton = spyOnBackButton();
    await openLogSheet();

    await pressBackButton();

    expect(screen.getByText("Log this film")).toBeOnTheScreen();
  });

  test("asks before Android's back button discards its input", async () => {
    const pressBackButton = spyOnBackButton();
    await openEditedLogSheet();

    await pressBackButton();

    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });

  test("does not cover a screen that a link opens", async () => {
    const app = await openLogSheet();

    await app.navigate("/settings/about");

    expect(screen.getByRole("heading", { name: "About and credits" })).toBeOnTheScreen();
  });

  test("returns with its input after a link opened another screen", async () => {
    const app = await openEditedLogSheet();
    await app.navigate("/settings/about");

    await pressControl("Back");

    expect(screen.getByDisplayValue("A delight")).toBeOnTheScreen();
  });

  test("announces a field's error to screen readers", async () => {
    const announceMessage = jest.spyOn(AccessibilityInfo, "announceForAccessibility");
    await openLogSheet();

    await fireEvent(screen.getByLabelText("Watch date"), "change", new Date(2999, 0, 1));

    expect(announceMessage).toHaveBeenLastCalledWith("The watch date can't be in the future");
  });

  test("scrolls the focused input into view when the keyboard shrinks it", async () => {
    jest.spyOn(KeyboardController, "useKeyboardState").mockReturnValue(true);
    await openLogSheet();
    jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValueOnce({
      measureLayout: (_content, onSuccess) => onSuccess(0, 400, 350, 112),
    });

    await fireEvent(screen.getByTestId("sheet-body"), "layout", {
      nativeEvent: { layout: { height: 300 } },
    });

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 252, animated: false });
  });
});

describe("a dialog", () => {
  test("hides the sheet behind it from screen readers", async () => {
    await openEditedLogSheet();

    await pressControl("Close");

    expect(screen.queryByDisplayValue("A delight")).toBeNull();
  });

  test("closes when a link opens another screen", async () => {
    const app = await openEditedLogSheet();
    await pressControl("Close");

    await app.navigate("/settings/about");

    expect(screen.queryByText("Discard your changes?")).toBeNull();
  });
});
