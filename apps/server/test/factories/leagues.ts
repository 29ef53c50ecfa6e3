import { createMovies } from "./movies";
import { createUsers } from "./users";

/** End-to-end workers share one database, so each has its own range of years. */
let lastSeasonYear = 2100 + 100 * Number(process.env.TEST_WORKER_INDEX ?? 0);

/** Each call has a season year of its own, so that leagues in one database share no movie. */
export function buildLeagueSetup(overrides = {}) {
  const year = ++lastSeasonYear;
  return {
    name: "Back Row Society",
    teamCount: 4,
    rounds: 5,
    pickTimerSec: 90,
    windowStart: `${year}-01-01`,
    windowEnd: `${year}-12-31`,
    draftAt: new Date(Date.now() + 3_600_000).toISOString(),
    ...overrides,
  };
}

/**
 * Creates a league in setup. `members[0]` is the commissioner. `movies` are eligible, with the
 * aggregates 90.0, 89.9, 89.8 and so on.
 */
export async function createLeague(server, { memberCount, movieCount, ...overrides } = {}) {
  const setup = buildLeagueSetup(overrides);
  const movies = await createMovies(
    server,
    Array.from({ length: movieCount ?? setup.teamCount * setup.rounds + 5 }, (_, index) => ({
      releaseDate: setup.windowStart,
      aggregate: (900 - index) / 10,
    })),
  );
  const members = await createUsers(server, memberCount ?? setup.teamCount);
  const [commissioner, ...guests] = members;
  const { body: league } = await commissioner.post("/leagues", setup);
  for (const guest of guests) await guest.post("/leagues/join", { inviteCode: league.inviteCode });
  return { league, path: `/leagues/${league.id}`, commissioner, members, movies };
}

/** Starts the draft of a `createLeague` result. `managers` are the members in slot order. */
export async function startDraft(fixture) {
  const { commissioner, members, path } = fixture;
  await commissioner.post(`${path}/draft/start`);
  const { body: league } = await commissioner.get(path);
  const managers = league.members
    .toSorted((first, second) => first.draftSlot - second.draftSlot)
    .map(({ userId }) => members.find((member) => member.id === userId));
  return { ...fixture, league, managers };
}

export async function createDraftingLeague(server, overrides = {}) {
  return startDraft(await createLeague(server, overrides));
}

/** Creates a league whose whole draft was auto-picked: pick N took `movies[N - 1]`. */
export async function createActiveLeague(server, overrides = {}) {
  const fixture = await createLeague(server, overrides);
  for (const member of fixture.members) {
    await member.put(`${fixture.path}/auto-pick`, { autoPick: true });
  }
  return startDraft(fixture);
}

export async function getDraft({ commissioner, path }) {
  return (await commissioner.get(`${path}/draft`)).body;
}

/** Moves the current pick's deadline to `offsetMs` from now. */
export async function setPickDeadline(server, { league }, offsetMs) {
  await server.database.query(
    "update leagues set pick_deadline_at = now() + $2 * interval '1 ms' where id = $1",
    [league.id, offsetMs],
  );
}

export function expirePick(server, fixture, elapsedMs = 1) {
  return setPickDeadline(server, fixture, -elapsedMs);
}
