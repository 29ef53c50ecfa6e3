export type AchievementCounts = {
  filmCount: number;
  reviewCount: number;
  draftCount: number;
  tradeCount: number;
  seasonCount: number;
};

export const ACHIEVEMENT_KINDS = [
  "first_film",
  "films_25",
  "films_100",
  "films_500",
  "first_review",
  "reviews_25",
  "first_draft",
  "first_trade",
  "seasons_3",
] as const;
export type AchievementKind = (typeof ACHIEVEMENT_KINDS)[number];

export type Achievement = { kind: AchievementKind; progress: number; target: number };

/** Each count's targets, in ascending order. */
const TRACKS: { countName: keyof AchievementCounts; targets: [AchievementKind, number][] }[] = [
  {
    countName: "filmCount",
    targets: [
      ["first_film", 1],
      ["films_25", 25],
      ["films_100", 100],
      ["films_500", 500],
    ],
  },
  {
    countName: "reviewCount",
    targets: [
      ["first_review", 1],
      ["reviews_25", 25],
    ],
  },
  { countName: "draftCount", targets: [["first_draft", 1]] },
  { countName: "tradeCount", targets: [["first_trade", 1]] },
  { countName: "seasonCount", targets: [["seasons_3", 3]] },
];

export function isEarned({ progress, target }: Achievement): boolean {
  return progress >= target;
}

/** Lists the earned achievements and, for each count, the next one. */
export function listAchievements(counts: AchievementCounts): Achievement[] {
  return TRACKS.flatMap(({ countName, targets }) => {
    const achievements = targets.map(([kind, target]) => ({
      kind,
      target,
      progress: Math.min(counts[countName], target),
    }));
    return achievements.slice(0, achievements.filter(isEarned).length + 1);
  });
}
