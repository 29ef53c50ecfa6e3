import { createActiveLeague } from "./leagues";

/**
 * Creates an active league. `managers` are in slot order, and each has `movies`, best first. Their
 * totals are 445.4, 445.3, 445.2 and 445.1. `guests` are the managers other than the commissioner.
 */
export async function createSeason(server, overrides = {}) {
  const fixture = await createActiveLeague(server, overrides);
  const { rosterEntries } = await getHome(fixture);
  for (const manager of fixture.managers) {
    const entries = rosterEntries.filter((entry) => entry.userId === manager.id);
    manager.movies = entries.map((entry) => entry.movie);
  }
  return { ...fixture, guests: fixture.members.slice(1) };
}

export async function getHome({ commissioner, path }, user = commissioner) {
  return (await user.get(`${path}/home`)).body;
}

/** Returns each rostered movie's owner id by its movie id. */
export async function getOwnerIds(season) {
  const { rosterEntries } = await getHome(season);
  return Object.fromEntries(rosterEntries.map(({ movie, userId }) => [movie.id, userId]));
}

/** By default, the two managers exchange their first picks. */
export function postOffer({ league }, sender, recipient, overrides = {}) {
  return sender.post("/trades", {
    leagueId: league.id,
    toId: recipient.id,
    give: [sender.movies[0].id],
    get: [recipient.movies[0].id],
    ...overrides,
  });
}

export async function createOffer(season, sender, recipient, overrides = {}) {
  const { body: trade } = await postOffer(season, sender, recipient, overrides);
  return { ...trade, path: `/trades/${trade.id}` };
}

export async function createAcceptedTrade(season, sender, recipient, overrides = {}) {
  const trade = await createOffer(season, sender, recipient, overrides);
  await recipient.post(`${trade.path}/accept`);
  return trade;
}

export async function setReleaseDate(server, movie, releaseDate) {
  await server.database.query("update movies set release_date = $2 where id = $1", [
    movie.id,
    releaseDate,
  ]);
}

/** Gives the movie the single TMDB score that produces `aggregate`. */
export async function setAggregate(server, movie, aggregate) {
  await server.database.query(
    "update movies set aggregate = $2::numeric, tmdb_score = $2::numeric / 10 where id = $1",
    [movie.id, aggregate],
  );
}

/** Moves the window and the rostered movies to today, so that the season can be closed. */
export async function endWindow(server, { league }) {
  await server.database.query(
    `with released as (
       update movies set release_date = current_date
       where id in (select movie_id from roster_entries where league_id = $1))
     update leagues set window_start = current_date, window_end = current_date where id = $1`,
    [league.id],
  );
}

export async function closeSeason(server, season) {
  await endWindow(server, season);
  return (await season.commissioner.post(`${season.path}/close`)).body;
}
