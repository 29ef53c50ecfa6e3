import { createUsers } from "./users";

function buildCategory(name, points, nomineeNames) {
  return { name, points, nominees: nomineeNames.map((nomineeName) => ({ name: nomineeName })) };
}

export function buildPoolSetup(overrides = {}) {
  return {
    name: "Oscar Night",
    lockAt: new Date(Date.now() + 3_600_000).toISOString(),
    categories: [
      buildCategory("Best Picture", 5, ["Anora", "Conclave", "Wicked"]),
      buildCategory("Animated Feature", 3, ["Flow", "The Wild Robot"]),
    ],
    ...overrides,
  };
}

/** Creates an open pool. `players[0]` is the host, and `players[1]` is `guest`. */
export async function createPool(server, { playerCount = 2, ...overrides } = {}) {
  const players = await createUsers(server, playerCount);
  const [host, ...guests] = players;
  const { body: pool } = await host.post("/pools", buildPoolSetup(overrides));
  for (const guest of guests) await guest.post("/pools/join", { inviteCode: pool.inviteCode });
  return { pool, path: `/pools/${pool.id}`, host, guest: guests[0], players };
}

/** Picks the nominee at `nomineeIndexes[n]` in category n. */
export function submitBallot({ pool, path }, player, nomineeIndexes) {
  const entries = nomineeIndexes.map((nomineeIndex, categoryIndex) => {
    const { id, nominees } = pool.categories[categoryIndex];
    return [id, nominees[nomineeIndex].id];
  });
  return player.post(`${path}/ballot`, { picks: Object.fromEntries(entries) });
}

/** Moves `lockAt` into the past without telling any client. */
export async function expireLockTime(server, { pool }) {
  await server.database.query("update pools set lock_at = now() - interval '1 ms' where id = $1", [
    pool.id,
  ]);
}

/** Creates a locked pool in which `players[n]` picked the nominee indexes `ballots[n]`. */
export async function createLockedPool(
  server,
  ballots = [
    [0, 0],
    [1, 1],
  ],
  overrides = {},
) {
  const fixture = await createPool(server, { playerCount: ballots.length, ...overrides });
  for (const [index, ballot] of ballots.entries()) {
    await submitBallot(fixture, fixture.players[index], ballot);
  }
  await expireLockTime(server, fixture);
  return fixture;
}

export function markWinners({ pool, path, host }, categoryIndex, nomineeIndexes) {
  const { id, nominees } = pool.categories[categoryIndex];
  const nomineeIds = nomineeIndexes.map((index) => nominees[index].id);
  return host.put(`${path}/categories/${id}/winners`, { nomineeIds });
}

export async function getPool({ host, path }) {
  return (await host.get(path)).body;
}
