import { execFileSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import vm from "node:vm";

import { listValues, sampleSnapshot } from "@test/widget-samples";
import { createWidget } from "expo-widgets";

import { updateWidgets } from "./update-widgets.ts";

jest.mock("expo-widgets", () => ({
  createWidget: jest.fn((name, layout, initialProps) => ({
    name,
    layout,
    initialProps,
    updateSnapshot: jest.fn(),
  })),
}));

const extensionContext = vm.createContext({ console });

/** Builds the widget extension's JavaScript runtime with the script that Xcode runs. */
function buildExtensionRuntime() {
  const script = path.join(
    require.resolve("expo-widgets/package.json"),
    "../scripts/build-bundle.mjs",
  );
  const outputDirectory = mkdtempSync(path.join(tmpdir(), "draftinee-widgets-"));
  const bundlePath = path.join(outputDirectory, "runtime.js");
  const env = {
    ...process.env,
    API_URL: "https://draftinee.test",
    EXPO_OFFLINE: "1",
    NODE_ENV: "production",
  };
  execFileSync(process.execPath, [script, process.cwd(), "ios", bundlePath], {
    env,
    stdio: "pipe",
  });
  const source = readFileSync(bundlePath, "utf8");
  rmSync(outputDirectory, { recursive: true });
  return source;
}

beforeAll(async () => {
  vm.runInContext(buildExtensionRuntime(), extensionContext);
  await updateWidgets(sampleSnapshot);
}, 300_000);

function getWidget(name) {
  const widget = createWidget.mock.results.find(({ value }) => value.name === name).value;
  return { ...widget, props: widget.updateSnapshot.mock.lastCall[0] };
}

function renderWidget({ layout, props }, widgetFamily, colorScheme = "dark") {
  vm.runInContext(`__expoWidgetLayout = ${layout}`, extensionContext);
  return extensionContext.__expoWidgetRender(props, { widgetFamily, colorScheme });
}

test.each([
  ["LeagueWidget", "systemSmall", "Back Row Society|1st of 4|381.6|▲ 2.4 on Jan 8"],
  [
    "LeagueWidget",
    "systemMedium",
    "Back Row Society|1st of 4|381.6|▲ 2.4 on Jan 8|1|You|381.6 points",
  ],
  ["DiaryWidget", "systemSmall", "Diary|Anora|Nov 24 · ★★★★"],
  ["DiaryWidget", "systemMedium", "Diary|Anora|Nov 24 · ★★★★|F|Flow|Nov 24"],
])("renders %s as %s", (name, family, expectedText) => {
  expect(listValues(renderWidget(getWidget(name), family), "text").join("|")).toBe(expectedText);
});

test("renders the signed-out state before the first update", () => {
  const { layout, initialProps } = getWidget("LeagueWidget");

  const tree = renderWidget({ layout, props: initialProps }, "systemSmall");

  expect(listValues(tree, "text")).toEqual(["League", "Sign in", "to see your standings"]);
});

test("links the widget, its button and its rows", () => {
  const tree = renderWidget(getWidget("DiaryWidget"), "systemMedium");

  expect([...listValues(tree, "url"), ...listValues(tree, "destination")]).toEqual([
    "draftinee://journal?view=diary",
    "draftinee://log",
    "draftinee://movies/flow",
  ]);
});

test("follows the light theme", () => {
  const tree = renderWidget(getWidget("DiaryWidget"), "systemSmall", "light");

  expect(listValues(tree.props.modifiers, "color")).toEqual(["#FFFCF6"]);
});

test.each(["LeagueWidget", "DiaryWidget"])("gives %s no null, which iOS cannot store", (name) => {
  expect(JSON.stringify(getWidget(name).props, (_, value) => value ?? null)).not.toContain("null");
});
