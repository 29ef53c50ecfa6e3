import type { CategorySetup } from "@draftinee/contract/pool-setup";
import type { Pool, PoolCategory } from "@draftinee/contract/pools";
import { splitNomineeName } from "@draftinee/domain/pool-text";
import { getPresetPoints } from "@draftinee/domain/pools";
import { upsertTemplate } from "@draftinee/server/features/pools/template-queries";
import { addDays, setHours, startOfHour } from "date-fns";

import type { SeedContext, SeedMember } from "./seed-context";

/** A shortened ceremony on the sample catalog's films of 2024. The first nominee wins. */
const NOMINEES_BY_CATEGORY = {
  "Best Picture": [
    "Anora",
    "The Brutalist",
    "Conclave",
    "Dune: Part Two",
    "The Substance",
    "Wicked",
  ],
  Directing: [
    "Sean Baker – Anora",
    "Brady Corbet – The Brutalist",
    "Coralie Fargeat – The Substance",
    "James Mangold – A Complete Unknown",
  ],
  "Original Screenplay": ["Anora", "A Real Pain", "The Substance", "September 5"],
  "Adapted Screenplay": ["Conclave", "Nickel Boys", "Sing Sing", "A Complete Unknown"],
  "Animated Feature": ["Flow", "The Wild Robot", "Inside Out 2", "Memoir of a Snail"],
  "International Feature": ["I'm Still Here", "Emilia Pérez", "Flow", "The Seed of the Sacred Fig"],
  Cinematography: ["The Brutalist", "Nosferatu", "Dune: Part Two", "Maria"],
  "Costume Design": ["Wicked", "Nosferatu", "Conclave", "Gladiator II"],
  "Makeup and Hairstyling": ["The Substance", "Wicked", "A Different Man", "Nosferatu"],
  "Visual Effects": ["Dune: Part Two", "Better Man", "Alien: Romulus", "Wicked"],
};

const FIRST_ANNOUNCED_CATEGORY_INDEX = 3;
/** Ballots cycle through these nominee indexes, so that most picks win and no two ballots match. */
const PICKED_INDEXES = [0, 0, 1, 0, 2, 0, 0, 0, 1, 0, 3, 1, 1];

function buildCategories({ getMovieId }: SeedContext): CategorySetup[] {
  return Object.entries(NOMINEES_BY_CATEGORY).map(([categoryName, nomineeNames]) => ({
    name: categoryName,
    points: getPresetPoints("weighted", categoryName),
    nominees: nomineeNames.map((name) => {
      const [, title = name] = splitNomineeName(name);
      return { name, movieId: getMovieId(title) };
    }),
  }));
}

function buildPicks(categories: PoolCategory[], playerIndex: number): object {
  const entries = categories.map(({ id, nominees }, categoryIndex) => {
    const nomineeIndex = PICKED_INDEXES[(2 * playerIndex + categoryIndex) % PICKED_INDEXES.length];
    return [id, nominees[nomineeIndex ?? 0]?.id];
  });
  return Object.fromEntries(entries);
}

/** Joins each of `players` to `pool`, and picks in its first `pickCount` categories. */
async function submitBallots(
  pool: Pool,
  players: SeedMember[],
  pickCount = Infinity,
): Promise<void> {
  for (const [playerIndex, player] of players.entries()) {
    const picks = buildPicks(pool.categories.slice(0, pickCount), playerIndex);
    await player.sendRequest("post", "/pools/join", { inviteCode: pool.inviteCode });
    await player.sendRequest("post", `/pools/${pool.id}/ballot`, { picks });
  }
}

/** Locks `pool`, and announces its categories from the last one back to `firstCategoryIndex`. */
async function announceWinners(
  pool: Pool,
  host: SeedMember,
  firstCategoryIndex: number,
): Promise<void> {
  await host.sendRequest("post", `/pools/${pool.id}/lock`);
  for (const { id, nominees } of pool.categories.slice(firstCategoryIndex).toReversed()) {
    await host.sendRequest("put", `/pools/${pool.id}/categories/${id}/winners`, {
      nomineeIds: [nominees[0]?.id],
    });
  }
}

export async function seedPools(seed: SeedContext): Promise<void> {
  const { sam, maya, priya, theo, jonas, lena, omar } = seed.members;
  const categories = buildCategories(seed);
  const lockAt = startOfHour(setHours(addDays(new Date(), 3), 19)).toISOString();
  await upsertTemplate(seed.context.database, {
    ceremony: 97,
    filmYear: 2024,
    startsAt: lockAt,
    categories,
  });

  function createPool(host: SeedMember, name: string): Promise<Pool> {
    return host.sendRequest("post", "/pools", { name, lockAt, categories });
  }

  // Sam won this one, and has its badges.
  const finalPool = await createPool(priya, "Film Club Sweepstake");
  await submitBallots(finalPool, [sam, priya, lena, omar]);
  await announceWinners(finalPool, priya, 0);
  await priya.sendRequest("post", `/pools/${finalPool.id}/finalize`);

  // Sam has a ballot to finish in this one.
  const openPool = await createPool(maya, "Office Oscars");
  await submitBallots(openPool, [maya, theo, lena]);
  await submitBallots(openPool, [sam, jonas], 4);

  // Sam hosts this one, and has the top awards left to mark.
  const livePool = await createPool(sam, "Oscar Night");
  await submitBallots(livePool, [sam, maya, priya, theo, jonas, lena, omar]);
  await announceWinners(livePool, sam, FIRST_ANNOUNCED_CATEGORY_INDEX);
}
