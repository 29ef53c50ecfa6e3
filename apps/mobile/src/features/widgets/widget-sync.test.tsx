import { buildPage } from "@test/builders/common";
import { buildEntry } from "@test/builders/journal";
import { buildLeaguePage } from "@test/builders/league-summaries";
import { currentUser } from "@test/builders/users";
import { createTestApp } from "@test/test-app";
import { act } from "@testing-library/react-native";

import { clearSession } from "@/shared/session/session";

async function openApp() {
  const app = createTestApp();
  app.api.respond("listLeagues", buildLeaguePage([{ state: "active", rank: 2 }]));
  app.api.respond("listJournal", buildPage([buildEntry("Anora")]));
  await app.open("/");
  return app;
}

function listHeadlines(app) {
  const snapshots = app.services.updateWidgets.mock.calls.flat();
  const { LeagueWidget, DiaryWidget } = Object.assign({}, ...snapshots);
  return [LeagueWidget.headline, DiaryWidget.headline];
}

function invalidateCaches(app) {
  const event = { type: "invalidate", cacheTags: ["leagues", "journal"] };
  return app.publishEvent(`user:${currentUser.id}`, event);
}

test("updates the widgets when their data changes", async () => {
  const app = await openApp();
  app.api.respond("listLeagues", buildLeaguePage([{ state: "active", rank: 1 }]));
  app.api.respond("listJournal", buildPage([buildEntry("Flow")]));

  await invalidateCaches(app);

  expect(listHeadlines(app)).toEqual(["1st of 4", "Flow"]);
});

test("does not update the widgets after a refetch that changed nothing", async () => {
  const app = await openApp();
  app.services.updateWidgets.mockClear();

  await invalidateCaches(app);

  expect(app.services.updateWidgets).not.toHaveBeenCalled();
});

test("keeps the widgets' content through an offline launch", async () => {
  const app = await openApp();
  await app.setOffline(true);

  await app.restart("/");

  expect(listHeadlines(app)).toEqual(["2nd of 4", "Anora"]);
});

test("clears the widgets at sign-out", async () => {
  const app = await openApp();

  await act(() => clearSession(app.runtime));

  expect(listHeadlines(app)).toEqual(["Sign in", "Sign in"]);
});
