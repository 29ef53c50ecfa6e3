import { buildPage } from "@test/builders/common";
import { buildLeague } from "@test/builders/leagues";
import { currentUser } from "@test/builders/users";
import { createFakeNotifications } from "@test/fake-notifications";
import { advanceTime, createTestApp, pressControl } from "@test/test-app";
import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { clearSession } from "@/shared/session/session";

const userTopic = `user:${currentUser.id}`;
const league = {
  ...buildLeague({ draftAt: "2099-01-09T19:00:00.000Z" }),
  memberCount: 4,
  points: 0,
  rank: 1,
};
const turnContent = { title: "You're on the clock", body: "Pick 5", path: "/messages" };

function createApp({ leagues = [], disabledKinds = [], ...deviceState } = {}) {
  const app = createTestApp({ notifications: createFakeNotifications(deviceState) });
  app.api.respond("listLeagues", { ...buildPage(leagues), invites: [] });
  app.api.respond("getNotificationSettings", { disabledKinds });
  return app;
}

async function openApp(path, options) {
  const app = createApp(options);
  await app.open(path);
  return app;
}

async function openInbox() {
  const app = createApp();
  const createdAt = "2027-01-08T04:00:00.000Z";
  const notification = {
    ...turnContent,
    id: "1",
    kind: "turn",
    actor: null,
    isRead: false,
    createdAt,
  };
  app.api.respond("listNotifications", buildPage([notification]));
  app.api.respond("markNotificationsRead", () => {
    notification.isRead = true;
  });
  await app.open("/notifications");
  return app;
}

function changeLeagues(app, leagues) {
  app.api.respond("listLeagues", { ...buildPage(leagues), invites: [] });
  return app.publishEvent(userTopic, { type: "invalidate", cacheTags: ["leagues"] });
}

function publishTurn(app) {
  return app.publishEvent(userTopic, { type: "notification", kind: "turn", ...turnContent });
}

function listReminderTimes({ services }) {
  return [...services.notifications.reminders.values()].map(({ at }) => at.toISOString());
}

test("updates the bell's count when a notification arrives", async () => {
  const app = await openApp("/messages");
  app.api.respond("countUnreadNotifications", { unreadCount: 3 });

  await publishTurn(app);

  expect(screen.getByRole("button", { name: "Notifications, 3 new" })).toBeOnTheScreen();
});

test("marks the inbox as read up to its newest notification", async () => {
  const app = await openInbox();

  expect(app.api.listBodies("markNotificationsRead")).toEqual([
    { until: "2027-01-08T04:00:00.000Z" },
  ]);
});

test("keeps a row's New mark after the inbox reloads as read", async () => {
  const app = await openInbox();

  await publishTurn(app);

  expect(screen.getByText("New")).toBeOnTheScreen();
});

test("opens an inbox row's screen", async () => {
  const app = await openInbox();

  await pressControl(/You're on the clock/);

  expect(app.getPathname()).toBe("/messages");
});

test("returns to the existing tabs for a row whose screen is a tab", async () => {
  await openInbox();

  await pressControl(/You're on the clock/);

  expect(router.canDismiss()).toBe(false);
});

test.each(["/settings/messages", "/profile"])("opens %s for a tapped banner", async (path) => {
  const app = await openApp("/messages");

  await act(() => app.services.notifications.tapNotification(path));
  await advanceTime(50);

  expect(app.getPathname()).toBe(path);
});

test("shows the leagues for an invite while their tab shows pools", async () => {
  const app = await openApp("/leagues?view=pools");
  await app.navigate("/notifications");

  await act(() => app.services.notifications.tapNotification("/leagues"));
  await advanceTime(50);

  expect(screen.getByRole("tab", { name: "Film leagues" })).toBeSelected();
});

test.each([
  ["/notifications", 1],
  [turnContent.path, 0],
])("on %s, shows %i banners for the user's turn", async (path, bannerCount) => {
  const app = await openApp(path);

  await publishTurn(app);

  expect(app.services.notifications.showNotification).toHaveBeenCalledTimes(bannerCount);
});

test("registers the device token", async () => {
  const app = await openApp("/messages", { deviceToken: { platform: "ios", value: "device-1" } });

  expect(app.api.listBodies("registerDevice")).toEqual([{ platform: "ios", value: "device-1" }]);
});

test("asks for permission when the user first has a league, and not before", async () => {
  const app = await openApp("/messages", { permission: "requestable" });
  const { requestPermission } = app.services.notifications;
  expect(requestPermission).not.toHaveBeenCalled();

  await changeLeagues(app, [league]);

  expect(requestPermission).toHaveBeenCalledTimes(1);
});

test("does not ask for permission again at the launch after a refusal", async () => {
  const app = createApp({ permission: "requestable", leagues: [league] });
  const { requestPermission } = app.services.notifications;
  requestPermission.mockResolvedValue("requestable");
  await app.open("/messages");

  await app.restart("/messages");

  expect(requestPermission).toHaveBeenCalledTimes(1);
});

test("schedules a reminder 15 minutes before a draft", async () => {
  const app = await openApp("/messages", { leagues: [league] });

  expect(listReminderTimes(app)).toEqual(["2099-01-09T18:45:00.000Z"]);
});

test("moves the reminder with the draft", async () => {
  const app = await openApp("/messages", { leagues: [league] });

  await changeLeagues(app, [{ ...league, draftAt: "2099-01-10T20:00:00.000Z" }]);

  expect(listReminderTimes(app)).toEqual(["2099-01-10T19:45:00.000Z"]);
});

test("cancels the reminder of a draft that started early", async () => {
  const app = await openApp("/messages", { leagues: [league] });

  await changeLeagues(app, [{ ...league, state: "drafting" }]);

  expect(listReminderTimes(app)).toEqual([]);
});

test("schedules no reminder when draft notifications are off", async () => {
  const app = await openApp("/messages", { leagues: [league], disabledKinds: ["draft"] });

  expect(listReminderTimes(app)).toEqual([]);
});

test("keeps reminders through an offline restart", async () => {
  const app = await openApp("/messages", { leagues: [league] });
  await app.setOffline(true);

  await app.restart("/messages");

  expect(listReminderTimes(app)).toEqual(["2099-01-09T18:45:00.000Z"]);
});

test("cancels reminders at sign-out", async () => {
  const app = await openApp("/messages", { leagues: [league] });

  await act(() => clearSession(app.runtime));

  expect(listReminderTimes(app)).toEqual([]);
});

test("saves a kind's switch", async () => {
  const app = await openApp("/settings/notifications");
  app.api.respond("updateNotificationSetting");

  await pressControl("Likes", "switch");

  expect(app.api.listBodies("updateNotificationSetting")).toEqual([
    { kind: "like", isEnabled: false },
  ]);
});

test("turns a switch back on when it cannot be saved", async () => {
  const app = await openApp("/settings/notifications");
  await app.setOffline(true);

  await pressControl("Likes", "switch");

  expect(screen.getByRole("switch", { name: "Likes" })).toBeChecked();
});
