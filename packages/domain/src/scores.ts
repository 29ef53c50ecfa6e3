export type ScoreSource = "lb" | "imdb" | "tmdb";
export type SourceScores = Record<ScoreSource, number | null>;

export const SCORE_SOURCES: readonly ScoreSource[] = ["lb", "imdb", "tmdb"];

const MIN_VOTE_COUNT = 25;
const WEIGHT_PERCENT: Record<ScoreSource, number> = { lb: 60, imdb: 20, tmdb: 20 };
const SCALE_TO_100: Record<ScoreSource, number> = { lb: 20, imdb: 10, tmdb: 10 };

/** Returns `score`, or null when it is 0 or has too few votes. A null `voteCount` is unknown. */
export function getReliableScore(score: number | null, voteCount: number | null): number | null {
  if (score === null || score === 0) return null;
  return voteCount !== null && voteCount < MIN_VOTE_COUNT ? null : score;
}

function sumPresentWeights(scores: SourceScores): number {
  const presentSources = SCORE_SOURCES.filter((source) => scores[source] !== null);
  return presentSources.reduce((sum, source) => sum + WEIGHT_PERCENT[source], 0);
}

/** Returns the weight of `source` in percent, after rescaling for missing sources. */
export function getWeightPercent(scores: SourceScores, source: ScoreSource): number {
  if (scores[source] === null) return 0;
  return (100 * WEIGHT_PERCENT[source]) / sumPresentWeights(scores);
}

/** Returns the weighted 0–100 score, rounded half up to one decimal, or null with no source. */
export function computeAggregate(scores: SourceScores): number | null {
  const totalWeight = sumPresentWeights(scores);
  if (totalWeight === 0) return null;

  // Integer thousandths keep a value such as 77.45 from rounding down as 77.4499….
  let weightedThousandths = 0;
  for (const source of SCORE_SOURCES) {
    const thousandths = Math.round((scores[source] ?? 0) * 1000);
    weightedThousandths += thousandths * SCALE_TO_100[source] * WEIGHT_PERCENT[source];
  }
  return Math.round(weightedThousandths / (totalWeight * 100)) / 10;
}

/** Sums one-decimal values in integer tenths, so the order cannot change the total. Null is 0. */
export function sumPoints(points: readonly (number | null)[]): number {
  return points.reduce<number>((tenths, value) => tenths + Math.round((value ?? 0) * 10), 0) / 10;
}
