import { expect, test } from "vitest";

import { listNotificationTitles } from "#test/collections";
import { createDraftingLeague, createLeague } from "#test/factories/leagues";
import { setUpTestServer } from "#test/test-server";

const server = setUpTestServer();

test("tells a member that the draft has started", async () => {
  const { members } = await createDraftingLeague(server);

  expect(await listNotificationTitles(members[1], "draft")).toEqual(["The draft has started"]);
});

test("tells the commissioner that the draft could not start", async () => {
  const { commissioner, league } = await createLeague(server, { memberCount: 2 });

  await server.database.query("update leagues set draft_at = now() where id = $1", [league.id]);

  await expect
    .poll(() => listNotificationTitles(commissioner, "draft"))
    .toEqual(["Back Row Society couldn't start its draft"]);
});

test("tells each manager on the clock, except one who picks automatically", async () => {
  const { managers, movies, path } = await createDraftingLeague(server);
  await managers[1].put(`${path}/auto-pick`, { autoPick: true });

  await managers[0].post(`${path}/picks`, { overall: 1, movieId: movies[0].id });

  const titles = await Promise.all(
    managers.map((manager) => listNotificationTitles(manager, "turn")),
  );
  expect(titles).toEqual([["It's your pick"], [], ["It's your pick"], []]);
});

test("deletes the turn notifications when the draft ends", async () => {
  const { managers, path } = await createDraftingLeague(server);

  for (const manager of managers) await manager.put(`${path}/auto-pick`, { autoPick: true });

  expect(await listNotificationTitles(managers[0], "turn")).toEqual([]);
});

test("tells a member that the draft time has moved", async () => {
  const { commissioner, members, path } = await createLeague(server);

  await commissioner.patch(path, { draftAt: "2099-01-01T19:00:00Z" });

  expect(await listNotificationTitles(members[1], "draft")).toEqual(["The draft has a new time"]);
});
