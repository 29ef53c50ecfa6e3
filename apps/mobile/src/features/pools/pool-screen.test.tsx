import { buildPage } from "@test/builders/common";
import { buildMovie } from "@test/builders/movies";
import { buildLockedPool, buildPlayer, buildPool } from "@test/builders/pools";
import { buildUser } from "@test/builders/users";
import { advanceTime, createTestApp, pressControl } from "@test/test-app";
import { screen } from "@testing-library/react-native";

async function openPool(pool, app = createTestApp()) {
  app.api.respond("getPool", pool);
  app.api.respond("saveBallot", ({ body }) => {
    Object.assign(pool.ballot.picks, body.picks);
    return pool.ballot;
  });
  app.api.respond("setWinners");
  await app.open(`/pools/${pool.id}`);
  return app;
}

function publishWinner(app, pool, version, categoryIndex, nomineeIndex) {
  const { id, nominees } = pool.categories[categoryIndex];
  return app.publishEvent(`pool:${pool.id}`, {
    type: "scores",
    version,
    state: "scoring",
    categoryId: id,
    winnerIds: [nominees[nomineeIndex].id],
    announcedAt: new Date().toISOString(),
  });
}

describe("an open pool", () => {
  test("saves a pick as soon as it is made", async () => {
    const pool = buildPool();
    const [{ id, nominees }] = pool.categories;
    const app = await openPool(pool);

    await pressControl(/Conclave/, "radio");

    await screen.findByText("Saved");
    expect(app.api.listBodies("saveBallot")).toEqual([{ picks: { [id]: nominees[1].id } }]);
  });

  test("keeps picks made offline and saves them on reconnect", async () => {
    const app = await openPool(buildPool());
    await app.setOffline(true);
    await pressControl(/Anora/, "radio");
    await pressControl(/Flow/, "radio");
    await screen.findByText("Not saved");

    await app.setOffline(false);

    await screen.findByText("Saved");
    expect(screen.getByText("2 of 2 picked")).toBeOnTheScreen();
  });

  test("saves an offline pick after a restart on another screen", async () => {
    const pool = buildPool();
    const [{ id, nominees }] = pool.categories;
    const app = await openPool(pool);
    await app.setOffline(true);
    await pressControl(/Anora/, "radio");
    await app.restart("/messages");

    await app.setOffline(false);
    await advanceTime(1000);

    expect(app.api.listBodies("saveBallot")).toEqual([{ picks: { [id]: nominees[0].id } }]);
  });

  test("sends a changed pick only after the earlier one is saved", async () => {
    const app = await openPool(buildPool());
    app.api.respond("saveBallot", () => new Promise(() => {}));

    await pressControl(/Anora/, "radio");
    await pressControl(/Conclave/, "radio");

    expect(app.api.listRequests("saveBallot")).toHaveLength(1);
  });

  test("reverts a pick that the server refuses", async () => {
    const app = await openPool(buildPool());
    app.api.refuse("saveBallot", 409, "Ballot locked");

    await pressControl(/Anora/, "radio");

    await screen.findByText("Ballot locked");
    expect(screen.getByRole("radio", { name: /Anora/ })).not.toBeChecked();
  });

  test("shows the leaderboard when the server's clock passes lockAt", async () => {
    const [pool, app] = [buildPool(), createTestApp()];
    app.socketServer.clockOffsetMs = Date.parse(pool.lockAt) - Date.now() - 1000;
    await openPool(pool, app);
    app.api.respond("getPool", buildLockedPool({ id: pool.id }));

    await advanceTime(1200);
    await advanceTime(1000);

    expect(screen.getByText("Ballots are locked")).toBeOnTheScreen();
  });

  test("adds only the unseen films to the watchlist", async () => {
    const movies = [true, false].map((isWatched) => ({
      ...buildMovie(),
      isWatched,
      isOnWatchlist: false,
    }));
    const app = await openPool(buildPool({ movies }));
    app.api.respond("addToWatchlist");

    await pressControl("Add 1 to watchlist");

    expect(app.api.listRequests("addToWatchlist")).toMatchObject([
      { params: { movieId: movies[1].id } },
    ]);
  });

  test("lists a player who joins", async () => {
    const pool = buildPool();
    const app = await openPool(pool);
    await pressControl("Players 2", "tab");

    const player = buildPlayer(buildUser("Theo"));
    await app.publishEvent(`pool:${pool.id}`, { type: "player", version: 2, player });

    expect(screen.getByText("Theo")).toBeOnTheScreen();
  });

  test("shares the pool's link", async () => {
    const app = await openPool(buildPool());

    await pressControl("Share pool");
    await pressControl("Share link");

    expect(app.services.shareText).toHaveBeenCalledWith(
      expect.stringContaining("https://draftinee.test/s/pools/REEL42"),
    );
  });

  test("schedules a reminder an hour before the lock", async () => {
    const [pool, app] = [buildPool({ lockAt: "2100-03-14T23:00:00.000Z" }), createTestApp()];
    app.api.respond(
      "listPools",
      buildPage([{ ...pool, playerCount: 2, ballotStatus: "empty", finalRank: null }]),
    );

    await openPool(pool, app);

    expect(app.services.notifications.reminders.get(`pools:${pool.id}`)).toMatchObject({
      title: "Oscar Night locks in an hour",
      at: new Date("2100-03-14T22:00:00.000Z"),
    });
  });
});

describe("a locked pool", () => {
  test("rescores the leaderboard from a scores event, with no request", async () => {
    const pool = buildLockedPool();
    const app = await openPool(pool);
    const requestCount = app.api.requests.length;

    await publishWinner(app, pool, 2, 0, 1);

    expect(
      screen.getByRole("button", { name: /^1st.*Maya.*can reach 8.*5 points/ }),
    ).toBeOnTheScreen();
    expect(app.api.requests).toHaveLength(requestCount);
  });

  test("says who called the latest winner", async () => {
    const pool = buildLockedPool();
    const app = await openPool(pool);

    await publishWinner(app, pool, 2, 1, 0);

    expect(screen.getByText("You called it, +3 · 1 of 2 did")).toBeOnTheScreen();
  });

  test("lists the players who picked a nominee", async () => {
    await openPool(buildLockedPool());
    await pressControl("Everyone", "tab");

    await pressControl(/Conclave/);

    expect(screen.getByText("@maya")).toBeOnTheScreen();
  });

  test("shows the user's final rank when the host finalizes", async () => {
    const pool = buildLockedPool();
    const app = await openPool(pool);
    await publishWinner(app, pool, 2, 0, 1);

    await app.publishEvent(`pool:${pool.id}`, { type: "final", version: 3 });

    expect(screen.getByText("You finished 2nd of 2")).toBeOnTheScreen();
  });

  test("shows the ranks gained with the latest winner", async () => {
    const pool = buildLockedPool();
    const app = await openPool(pool);
    await publishWinner(app, pool, 2, 1, 0);

    await publishWinner(app, pool, 3, 0, 1);

    expect(screen.getByRole("button", { name: /Maya.*up 1/ })).toBeOnTheScreen();
  });

  test("loads the picks when a winner arrives before the app has seen the lock", async () => {
    const pool = buildPool();
    const app = await openPool(pool);
    app.api.respond("getPool", buildLockedPool({ id: pool.id, version: 2 }));

    await publishWinner(app, pool, 2, 0, 0);

    expect(screen.getAllByText("Can reach 8")).toHaveLength(2);
  });

  test("shows Reconnecting while offline", async () => {
    const app = await openPool(buildLockedPool());

    await app.setOffline(true);

    expect(screen.getByText("Reconnecting")).toBeOnTheScreen();
  });

  test("lets the host mark a tie", async () => {
    const pool = buildLockedPool();
    const app = await openPool(pool);
    await pressControl("Mark a winner");
    await pressControl("Best Picture");
    await pressControl("It's a tie", "switch");
    await pressControl(/Anora/, "checkbox");
    await pressControl(/Conclave/, "checkbox");

    await pressControl("Announce 2 winners");

    const nomineeIds = pool.categories[0].nominees.map(({ id }) => id);
    expect(app.api.listBodies("setWinners")).toEqual([{ nomineeIds }]);
  });

  test("shows a guest no host controls", async () => {
    const pool = buildLockedPool();

    await openPool({ ...pool, hostId: pool.players[1].userId });

    await screen.findByText("Ballots are locked");
    expect(screen.queryByRole("button", { name: "Mark a winner" })).toBeNull();
  });
});
