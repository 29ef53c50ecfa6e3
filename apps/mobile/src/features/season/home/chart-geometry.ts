import type { StandingsSample } from "@draftinee/contract/season";

export type ChartPoint = [x: number, y: number];

/** Maps the range of `values` onto 0–1. When all are equal, they map to the middle. */
function createNormalizer(values: number[]): (value: number) => number {
  const minimum = Math.min(...values);
  const range = Math.max(...values) - minimum;
  return (value) => (range === 0 ? 0.5 : (value - minimum) / range);
}

/** Returns one line for each team, in draft slot order. All lines share one scale. */
export function computeChartLines(
  history: StandingsSample[],
  width: number,
  height: number,
): ChartPoint[][] {
  const normalizeTime = createNormalizer(history.map((sample) => Date.parse(sample.date)));
  const normalizePoints = createNormalizer(history.flatMap((sample) => sample.points));
  return (history[0]?.points ?? []).map((_, teamIndex) =>
    history.map(({ date, points }) => [
      width * normalizeTime(Date.parse(date)),
      height * (1 - normalizePoints(points[teamIndex] ?? 0)),
    ]),
  );
}
