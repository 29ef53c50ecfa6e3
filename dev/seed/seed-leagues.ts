import type { League, LeagueSetup } from "@draftinee/contract/leagues";
import { addDays, addHours, addYears, formatISO, startOfHour } from "date-fns";

import type { SeedContext, SeedMember } from "./seed-context";

/** Creates a league on the films of 2024, the sample catalog's fullest year. */
export async function createSeedLeague(
  commissioner: SeedMember,
  guests: SeedMember[],
  setup: Partial<LeagueSetup> & { name: string },
): Promise<League> {
  const league = await commissioner.sendRequest<League>("post", "/leagues", {
    teamCount: guests.length + 1,
    rounds: 5,
    windowStart: "2024-01-01",
    windowEnd: "2024-12-31",
    draftAt: startOfHour(addHours(new Date(), 6)).toISOString(),
    ...setup,
  });
  for (const guest of guests) {
    await guest.sendRequest("post", "/leagues/join", { inviteCode: league.inviteCode });
    await guest.sendRequest("put", `/leagues/${league.id}/auto-pick`, { autoPick: true });
  }
  return league;
}

export async function seedLeagues({ members, getMovieId }: SeedContext): Promise<void> {
  const { sam, maya, priya, theo, jonas, lena, omar } = members;

  // Sam can join this one from an invite. Its films are all unreleased.
  const upcomingLeague = await createSeedLeague(lena, [jonas, omar], {
    name: "Coming Attractions",
    teamCount: 4,
    windowStart: formatISO(new Date(), { representation: "date" }),
    windowEnd: formatISO(addYears(new Date(), 1), { representation: "date" }),
    draftAt: startOfHour(addDays(new Date(), 3)).toISOString(),
  });
  await lena.sendRequest("post", `/leagues/${upcomingLeague.id}/invites`, { handle: "sam" });

  // Sam can press Start now in this one, and the other three managers pick automatically.
  const readyLeague = await createSeedLeague(sam, [maya, priya, theo], { name: "Opening Night" });
  await sam.sendRequest("put", `/leagues/${readyLeague.id}/queue`, {
    movieIds: ["Anora", "Challengers", "A Real Pain"].map(getMovieId),
  });
}
