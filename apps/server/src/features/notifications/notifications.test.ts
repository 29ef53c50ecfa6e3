import { expect, test, vi } from "vitest";

import { runTransaction } from "#shared/database/transaction";
import { listNotifications } from "#test/collections";
import { createUser, createUsers } from "#test/factories/users";
import { setUpTestServer } from "#test/test-server";
import { openSocket } from "#test/test-socket";

import { createFakePushSender } from "../../../../../dev/stand-ins/fake-push-sender";
import { deleteExpiredNotifications } from "./notifications-queries";
import { createNotifications, deleteNotifications } from "./notifications-service";

const pushSender = createFakePushSender(() => {});
const server = setUpTestServer({ pushSender });
const CONTENT = { title: "Your turn", body: "Pick 5", path: "/leagues/1/draft" };
const WAIT_OPTIONS = { timeout: 10_000 };

function notifyUser(user, overrides = {}) {
  return runTransaction(server.database, (transaction) =>
    createNotifications(transaction, {
      userIds: [user.id],
      kind: "turn",
      ...CONTENT,
      ...overrides,
    }),
  );
}

async function waitForPushes(user) {
  const listPushes = () => pushSender.pushes.filter(({ userId }) => userId === user.id);
  await vi.waitUntil(() => listPushes().length > 0, WAIT_OPTIONS);
  return listPushes();
}

function backdateInbox(user, interval) {
  return server.database.query(
    `update notifications
     set created_at = created_at - $2::interval, push_due_at = push_due_at - $2::interval
     where user_id = $1`,
    [user.id, interval],
  );
}

test("puts a notification in only its recipient's inbox", async () => {
  const [ada, bruno] = await createUsers(server, 2);

  await notifyUser(ada, { actorId: bruno.id });

  expect(await listNotifications(ada)).toMatchObject([
    { ...CONTENT, actor: { id: bruno.id }, isRead: false },
  ]);
  expect(await listNotifications(bruno)).toEqual([]);
});

test("sends a notification to the recipient's socket", async () => {
  const ada = await createUser(server);
  const socket = await openSocket(server, ada);

  await notifyUser(ada);

  expect(await socket.waitForFrame("notification")).toMatchObject({ kind: "turn", ...CONTENT });
});

test("pushes a committed notification and not a rolled-back one", async () => {
  const ada = await createUser(server);
  const transactionResult = runTransaction(server.database, async (transaction) => {
    await createNotifications(transaction, {
      userIds: [ada.id],
      kind: "turn",
      ...CONTENT,
      title: "Undone",
    });
    throw new Error("rollback");
  });
  await expect(transactionResult).rejects.toThrow("rollback");

  await notifyUser(ada);

  expect(await waitForPushes(ada)).toEqual([{ userId: ada.id, ...CONTENT }]);
});

test("repeats a failed push after a minute", async () => {
  const ada = await createUser(server);
  const send = vi.spyOn(pushSender, "send").mockRejectedValue(new Error("unavailable"));
  await notifyUser(ada);
  await vi.waitUntil(() => send.mock.calls.some(([userId]) => userId === ada.id), WAIT_OPTIONS);
  send.mockRestore();

  await backdateInbox(ada, "1 minute");

  expect(await waitForPushes(ada)).toEqual([{ userId: ada.id, ...CONTENT }]);
});

test("passes a device token to the PushSender", async () => {
  const ada = await createUser(server);

  await ada.post("/me/devices", { platform: "ios", value: "device-1" });

  expect(pushSender.tokens).toEqual([{ userId: ada.id, platform: "ios", value: "device-1" }]);
});

test("does not notify the actor", async () => {
  const ada = await createUser(server);

  await notifyUser(ada, { actorId: ada.id });

  expect(await listNotifications(ada)).toEqual([]);
});

test("hides an earlier notification once its actor is blocked", async () => {
  const [ada, bruno] = await createUsers(server, 2);
  await notifyUser(ada, { actorId: bruno.id });

  await ada.put(`/users/${bruno.id}/block`);

  expect(await listNotifications(ada)).toEqual([]);
});

test("skips only the kinds that are switched off", async () => {
  const ada = await createUser(server);
  await ada.patch("/me/notification-settings", { kind: "like", isEnabled: false });

  await notifyUser(ada, { kind: "like" });
  await notifyUser(ada, { kind: "reply" });

  expect(await listNotifications(ada)).toMatchObject([{ kind: "reply" }]);
});

test("switches one kind back on", async () => {
  const ada = await createUser(server);
  await ada.patch("/me/notification-settings", { kind: "like", isEnabled: false });
  await ada.patch("/me/notification-settings", { kind: "follow", isEnabled: false });

  await ada.patch("/me/notification-settings", { kind: "like", isEnabled: true });

  expect((await ada.get("/me/notification-settings")).body).toEqual({ disabledKinds: ["follow"] });
});

test("replaces an older notification about the same subject", async () => {
  const ada = await createUser(server);

  await notifyUser(ada, { subjectId: "league-1", body: "Pick 5" });
  await notifyUser(ada, { subjectId: "league-1", body: "Pick 12" });

  expect(await listNotifications(ada)).toMatchObject([{ body: "Pick 12" }]);
});

test("deletes only the subject's notifications that match the filter", async () => {
  const ada = await createUser(server);
  await notifyUser(ada, { subjectId: "league-2", kind: "turn" });
  await notifyUser(ada, { subjectId: "league-2", kind: "draft" });

  await runTransaction(server.database, (transaction) =>
    deleteNotifications(transaction, "league-2", { kind: "turn" }),
  );

  expect(await listNotifications(ada)).toMatchObject([{ kind: "draft" }]);
});

test("leaves a notification unread that is newer than the ones seen", async () => {
  const ada = await createUser(server);
  await notifyUser(ada);
  await backdateInbox(ada, "1 second");
  const [seenNotification] = await listNotifications(ada);
  await notifyUser(ada);

  await ada.post("/notifications/read", { until: seenNotification.createdAt });

  expect((await ada.get("/notifications/unread-count")).body).toEqual({ unreadCount: 1 });
});

test("deletes the notifications that are past the retention period", async () => {
  const ada = await createUser(server);
  await notifyUser(ada, { title: "Old" });
  await backdateInbox(ada, "91 days");
  await notifyUser(ada, { title: "Recent" });

  await deleteExpiredNotifications(server.database, 90);

  expect(await listNotifications(ada)).toMatchObject([{ title: "Recent" }]);
});

test("deletes the notifications that quote a deleted account", async () => {
  const [ada, bruno] = await createUsers(server, 2);
  await notifyUser(ada, { actorId: bruno.id });

  await bruno.delete("/me");

  expect(await listNotifications(ada)).toEqual([]);
});
