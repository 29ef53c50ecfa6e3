const SHARP_EYE_PERCENT = 70;

type Category = {
  points: number;
  nominees: readonly { id: string; position: number }[];
  winnerIds: readonly string[];
};

/** `pickedPositions` holds the `position` of each picked nominee. */
type Player = { pickedPositions: readonly number[] };

/** `maxScore` is the score if every pick in an unannounced category wins. */
type BallotScore = { score: number; correctCount: number; maxScore: number };

export type Standing = BallotScore & { rank: number };

type NomineeResult = { points: number; isWinner: boolean; isPending: boolean };

export function isAnnounced(category: Pick<Category, "winnerIds">): boolean {
  return category.winnerIds.length > 0;
}

function getResultsByPosition(categories: readonly Category[]): Map<number, NomineeResult> {
  return new Map(
    categories.flatMap((category) =>
      category.nominees.map((nominee) => [
        nominee.position,
        {
          points: category.points,
          isWinner: category.winnerIds.includes(nominee.id),
          isPending: !isAnnounced(category),
        },
      ]),
    ),
  );
}

function scoreBallot(resultsByPosition: Map<number, NomineeResult>, player: Player): BallotScore {
  const total = { score: 0, correctCount: 0, maxScore: 0 };
  for (const position of player.pickedPositions) {
    const result = resultsByPosition.get(position);
    if (!result) throw new Error(`picked position ${position} has no nominee`);
    if (result.isWinner || result.isPending) total.maxScore += result.points;
    if (result.isWinner) {
      total.score += result.points;
      total.correctCount++;
    }
  }
  return total;
}

/** Orders players by score. Equal scores share a rank and keep their order in `players`. */
export function rankPlayers<T extends Player>(
  categories: readonly Category[],
  players: readonly T[],
): (T & Standing)[] {
  const resultsByPosition = getResultsByPosition(categories);
  const scoredPlayers = players
    .map((player) => ({ ...player, ...scoreBallot(resultsByPosition, player) }))
    .sort((first, second) => second.score - first.score);

  let rank = 0;
  return scoredPlayers.map((player, index) => {
    if (player.score !== scoredPlayers[index - 1]?.score) rank = index + 1;
    return { ...player, rank };
  });
}

type PoolBadgeKind = "sharp_eye" | "perfect_ballot" | "pool_champion";

/** Percentages count categories, not points. A pool in which nobody scored has no champion. */
export function listEarnedBadges(
  { rank, correctCount }: Pick<Standing, "rank" | "correctCount">,
  categoryCount: number,
): PoolBadgeKind[] {
  const kinds: PoolBadgeKind[] = [];
  if (100 * correctCount >= SHARP_EYE_PERCENT * categoryCount) kinds.push("sharp_eye");
  if (correctCount === categoryCount) kinds.push("perfect_ballot");
  if (isChampion({ rank, correctCount })) kinds.push("pool_champion");
  return kinds;
}

export function isChampion(standing: Pick<Standing, "rank" | "correctCount">): boolean {
  return standing.rank === 1 && standing.correctCount > 0;
}
