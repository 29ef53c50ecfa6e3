import type {
  Pool,
  PoolCategory,
  PoolMovie,
  PoolNominee,
  PoolPlayer,
  PoolStanding,
} from "@draftinee/contract/pools";
import { isAnnounced, rankPlayers } from "@draftinee/domain/pool-scoring";

/** `rankChange` is the number of ranks gained with the latest winner. */
export type LeaderboardEntry = PoolStanding & { rankChange: number };

export function findMovie(pool: Pool, nominee: PoolNominee): PoolMovie | undefined {
  return pool.movies.find((movie) => movie.id === nominee.movieId);
}

export function findPick(category: PoolCategory, player: PoolPlayer): PoolNominee | undefined {
  return category.nominees.find(({ position }) => player.pickedPositions.includes(position));
}

export function listPickers(pool: Pool, nominee: PoolNominee): PoolPlayer[] {
  return pool.players.filter((player) => player.pickedPositions.includes(nominee.position));
}

export function listWinners(category: PoolCategory): PoolNominee[] {
  return category.nominees.filter(({ id }) => category.winnerIds.includes(id));
}

/** Lists the latest announcement first. */
export function listAnnouncedCategories(pool: Pool): PoolCategory[] {
  return pool.categories
    .filter(isAnnounced)
    .sort(
      (first, second) => Date.parse(second.announcedAt ?? "") - Date.parse(first.announcedAt ?? ""),
    );
}

export function listPendingCategories(pool: Pool): PoolCategory[] {
  return pool.categories.filter((category) => !isAnnounced(category));
}

export function getBallotProgress({ players }: Pool): {
  finishedCount: number;
  playerCount: number;
} {
  const finishedCount = players.filter((player) => player.ballotStatus === "complete").length;
  return { finishedCount, playerCount: players.length };
}

export function getCeremonyProgress({ categories }: Pool): {
  announcedCount: number;
  categoryCount: number;
} {
  return {
    announcedCount: categories.filter(isAnnounced).length,
    categoryCount: categories.length,
  };
}

export function buildLeaderboard(pool: Pool): LeaderboardEntry[] {
  const standings = rankPlayers(pool.categories, pool.players);
  const [latestCategory, previousCategory] = listAnnouncedCategories(pool);
  // Before the first winner every player shares first place, which is no rank to fall from.
  if (!previousCategory) return standings.map((standing) => ({ ...standing, rankChange: 0 }));

  const previousCategories = pool.categories.map((category) =>
    category === latestCategory ? { ...category, winnerIds: [] } : category,
  );
  const previousRanks = new Map(
    rankPlayers(previousCategories, pool.players).map(({ userId, rank }) => [userId, rank]),
  );
  return standings.map((standing) => ({
    ...standing,
    rankChange: (previousRanks.get(standing.userId) ?? standing.rank) - standing.rank,
  }));
}
