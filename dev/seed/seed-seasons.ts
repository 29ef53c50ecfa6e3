import type { Trade } from "@draftinee/contract/trades";
import { announceDelays } from "@draftinee/server/features/season/delayed-movie-service";
import { addDays, formatISO } from "date-fns";

import { backdateSeason } from "./season-history";
import type { SeedContext, SeedMember } from "./seed-context";
import { createSeedLeague } from "./seed-leagues";
import type { TestHandle } from "./test-logins";
import { UPCOMING_FILMS } from "./upcoming-films";

const DAYS_LEFT = 120;
const UPCOMING_FILMS_PER_ROSTER = 2;

const RELEASED_TITLES_BY_HANDLE: [TestHandle, string[]][] = [
  ["maya", ["Dune: Part Two", "Sing Sing", "The Brutalist", "Challengers", "Memoir of a Snail"]],
  ["sam", ["The Wild Robot", "Flow", "Anora", "Look Back", "A Real Pain"]],
  ["priya", ["I'm Still Here", "Conclave", "Wicked", "Kneecap", "Nosferatu"]],
  ["theo", ["No Other Land", "The Substance", "Civil War", "Hit Man", "Inside Out 2"]],
  ["jonas", ["Nickel Boys", "Alien: Romulus", "Longlegs", "Twisters", "Heretic"]],
  ["lena", ["Dìdi", "A Complete Unknown", "The Fall Guy", "Gladiator II", "Megalopolis"]],
];

async function runAutomaticDraft(
  { context }: SeedContext,
  commissioner: SeedMember,
  leagueId: string,
): Promise<void> {
  await commissioner.sendRequest("put", `/leagues/${leagueId}/auto-pick`, { autoPick: true });
  await commissioner.sendRequest("post", `/leagues/${leagueId}/draft/start`);
  await backdateSeason(context.database, leagueId);
}

/** Sam is its champion and commissioner, and can start the next season. */
async function seedCompleteLeague(seed: SeedContext): Promise<void> {
  const { sam, maya, omar, yuki } = seed.members;
  const { id } = await createSeedLeague(sam, [maya, omar, yuki], {
    name: "Class of 2023",
    windowStart: "2023-01-01",
    windowEnd: "2023-12-31",
  });
  // The others queue the films from the lowest score up, which leaves the best ones to Sam.
  const { items } = await sam.sendRequest<{ items: { id: string }[] }>(
    "get",
    `/leagues/${id}/available-movies`,
  );
  const movieIds = items.map((movie) => movie.id).toReversed();
  for (const guest of [maya, omar, yuki])
    await guest.sendRequest("put", `/leagues/${id}/queue`, { movieIds });

  await runAutomaticDraft(seed, sam, id);
  await sam.sendRequest("post", `/leagues/${id}/close`);
}

/** Sam can answer an offer, veto a trade and replace a delayed film. */
async function seedActiveLeague(seed: SeedContext): Promise<void> {
  const { context, members, getMovieId } = seed;
  const { sam, maya, priya, theo, jonas, lena } = members;
  const { id: leagueId } = await createSeedLeague(sam, [maya, priya, theo, jonas, lena], {
    name: "Back Row Society",
    rounds: 7,
    windowEnd: formatISO(addDays(new Date(), DAYS_LEFT), { representation: "date" }),
  });
  const upcomingTitles: string[] = UPCOMING_FILMS.map(([title]) => title);
  for (const [handle, releasedTitles] of RELEASED_TITLES_BY_HANDLE) {
    const titles = [...releasedTitles, ...upcomingTitles.splice(0, UPCOMING_FILMS_PER_ROSTER)];
    await members[handle].sendRequest("put", `/leagues/${leagueId}/queue`, {
      movieIds: titles.map(getMovieId),
    });
  }
  await runAutomaticDraft(seed, sam, leagueId);

  const sendOffer = (
    from: SeedMember,
    to: SeedMember,
    giveTitle: string,
    getTitle: string,
  ): Promise<Trade> =>
    from.sendRequest("post", "/trades", {
      leagueId,
      toId: to.id,
      give: [getMovieId(giveTitle)],
      get: [getMovieId(getTitle)],
    });
  const trade = await sendOffer(priya, theo, "Wicked", "The Substance");
  await theo.sendRequest("post", `/trades/${trade.id}/accept`);
  await sendOffer(maya, sam, "Challengers", "A Real Pain");

  await context.database.query(
    "update movies set release_date = current_date + $2::integer where id = $1",
    [getMovieId("Low Orbit"), DAYS_LEFT + 60],
  );
  await announceDelays(context.database);
}

export async function seedSeasons(seed: SeedContext): Promise<void> {
  await seedCompleteLeague(seed);
  await seedActiveLeague(seed);
}
