import { buildLeaguePage } from "@test/builders/league-summaries";
import { currentUser } from "@test/builders/users";
import { advanceTime, createTestApp, pressControl } from "@test/test-app";
import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { SiriListener } from "@/device/siri-listener";
import { startSession } from "@/shared/session/session";

/** The native queue, in which Siri's invocations wait until the app removes them. */
const mockInvocations = new Map();

jest.mock("expo-app-intents/build/ExpoAppIntentsModule", () => ({
  addListener: () => ({ remove() {} }),
  getPendingInvocationsAsync: async () => [...mockInvocations.values()],
  removePendingInvocationAsync: async (id) => mockInvocations.delete(id),
}));

async function launchFromSiri(shortcutId, options) {
  mockInvocations.set("1", { id: "1", name: shortcutId, params: {} });
  const app = createTestApp({ SiriListener });
  app.api.respond(
    "listLeagues",
    buildLeaguePage([
      { id: "active-league", state: "active" },
      { id: "drafting-league", state: "drafting" },
    ]),
  );
  await app.open("/", options);
  await advanceTime(50);
  return app;
}

test.each([
  ["log_film", "/log"],
  ["standings", "/leagues/active-league"],
  ["draft", "/leagues/drafting-league/draft"],
])("the shortcut %s opens %s", async (shortcutId, expectedPath) => {
  const app = await launchFromSiri(shortcutId);

  expect(app.getPathname()).toBe(expectedPath);
});

test("the shortcut watchlist opens that view of Journal", async () => {
  await launchFromSiri("watchlist");

  expect(screen.getByRole("tab", { name: "Watchlist" })).toBeSelected();
});

test("the shortcut watchlist closes the screens above the tabs", async () => {
  mockInvocations.set("1", { id: "1", name: "watchlist", params: {} });

  await createTestApp({ SiriListener }).open("/settings");
  await advanceTime(50);

  expect(screen.getByRole("tab", { name: "Watchlist" })).toBeSelected();
  expect(router.canDismiss()).toBe(false);
});

test("a handled invocation leaves the queue", async () => {
  await launchFromSiri("log_film");

  expect(mockInvocations.size).toBe(0);
});

test("a shortcut used while signed out continues after sign-in", async () => {
  const app = await launchFromSiri("log_film", { user: null });

  await act(() => startSession(app.runtime, { token: "token", user: currentUser }));
  await advanceTime(50);

  expect(app.getPathname()).toBe("/log");
});

test.each(["standings", "draft"])(
  "with no league, the shortcut %s offers Leagues",
  async (name) => {
    const app = createTestApp();
    app.api.respond("listLeagues", buildLeaguePage([]));
    await app.open(`/shortcuts/${name}`);

    await pressControl("Go to Leagues");

    expect(app.getPathname()).toBe("/leagues");
  },
);
