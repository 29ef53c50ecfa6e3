export const TEAM_COUNT = { min: 4, max: 12 } as const;
export const ROUNDS = { min: 5, max: 20 } as const;
export const PICK_TIMER_SEC = { min: 30, max: 300, default: 90 } as const;
export const MAX_LEAGUE_NAME_LENGTH = 60;

export function getPickCount(league: { teamCount: number; rounds: number }): number {
  return league.teamCount * league.rounds;
}

type Team = {
  points: number;
  draftSlot: number | null;
  isFormer: boolean;
  finalRank?: number | null;
};

/**
 * Orders teams by points, then by earlier draft slot. Former members rank last. The teams of a
 * closed season keep their `finalRank`.
 */
export function rankTeams<T extends Team>(teams: readonly T[]): (T & { rank: number })[] {
  return [...teams]
    .sort(
      (first, second) =>
        (first.finalRank ?? 0) - (second.finalRank ?? 0) ||
        Number(first.isFormer) - Number(second.isFormer) ||
        second.points - first.points ||
        (first.draftSlot ?? 0) - (second.draftSlot ?? 0),
    )
    .map((team, index) => ({ ...team, rank: index + 1 }));
}
