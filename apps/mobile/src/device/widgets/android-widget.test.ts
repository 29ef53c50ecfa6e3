import AsyncStorage from "@react-native-async-storage/async-storage";
import { listValues, sampleSnapshot } from "@test/widget-samples";
import { AppRegistry, NativeModules, Platform } from "react-native";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

// The library looks up its native module when it loads, and only on Android.
jest.replaceProperty(Platform, "OS", "android");
const nativeModule = { drawWidgetById: jest.fn(), getWidgetInfo: jest.fn() };
NativeModules.AndroidWidget = nativeModule;
const registerHeadlessTask = jest.spyOn(AppRegistry, "registerHeadlessTask");
const { updateWidgets } = require("./update-widgets.android");

const [SMALL_WIDTH_DP, MEDIUM_WIDTH_DP] = [160, 340];

beforeEach(async () => {
  await AsyncStorage.clear();
  nativeModule.getWidgetInfo.mockResolvedValue([]);
});

/** Runs the headless task as Android does, and returns the light and dark trees that it draws. */
async function addWidget(widgetName, width) {
  const runTask = registerHeadlessTask.mock.lastCall[1]();
  await runTask({ widgetAction: "WIDGET_ADDED", widgetName, width });
  return nativeModule.drawWidgetById.mock.lastCall[0];
}

test.each([
  ["LeagueWidget", SMALL_WIDTH_DP, "BACK ROW SOCIETY|1st of 4|381.6|▲ 2.4 on Jan 8"],
  [
    "LeagueWidget",
    MEDIUM_WIDTH_DP,
    "BACK ROW SOCIETY|1st of 4|381.6|▲ 2.4 on Jan 8|1|You|381.6 points",
  ],
  ["DiaryWidget", SMALL_WIDTH_DP, "DIARY|+|Anora|Nov 24 · ★★★★"],
  ["DiaryWidget", MEDIUM_WIDTH_DP, "DIARY|+|Anora|Nov 24 · ★★★★|F|Flow|Nov 24"],
])("renders %s at %d dp from the stored snapshot", async (name, width, expectedText) => {
  await updateWidgets(sampleSnapshot);

  const { dark } = await addWidget(name, width);

  expect(listValues(dark, "text").join("|")).toBe(expectedText);
});

test("renders the signed-out state before the first update", async () => {
  const { dark } = await addWidget("LeagueWidget", SMALL_WIDTH_DP);

  expect(listValues(dark, "text")).toEqual(["LEAGUE", "Sign in", "to see your standings"]);
});

test("redraws a widget that is already on the home screen", async () => {
  nativeModule.getWidgetInfo.mockResolvedValue([
    { widgetName: "DiaryWidget", width: SMALL_WIDTH_DP },
  ]);
  const drawing = new Promise((resolve) =>
    nativeModule.drawWidgetById.mockImplementationOnce(resolve),
  );

  await updateWidgets({ DiaryWidget: sampleSnapshot.DiaryWidget });

  expect(listValues(await drawing, "text")).toContain("Anora");
});

test("links the widget, its button and its rows", async () => {
  await updateWidgets(sampleSnapshot);

  const { dark } = await addWidget("DiaryWidget", MEDIUM_WIDTH_DP);

  expect(listValues(dark, "uri")).toEqual([
    "draftinee://journal?view=diary",
    "draftinee://log",
    "draftinee://movies/flow",
  ]);
});

test("draws both themes", async () => {
  const { light, dark } = await addWidget("DiaryWidget", SMALL_WIDTH_DP);

  expect([light.props.backgroundColor, dark.props.backgroundColor]).toEqual(["#FFFCF6", "#23201B"]);
});
