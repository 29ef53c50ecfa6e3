import { expect, test } from "vitest";

import { computeAggregate, getReliableScore, getWeightPercent, sumPoints } from "./scores";

test("acceptance 3: aggregates 4.0, 7.5 and 7.0 to 77.0", () => {
  expect(computeAggregate({ lb: 4, imdb: 7.5, tmdb: 7 })).toBe(77);
});

test("acceptance 4: aggregates 4.0 and 7.0 with no third source to 77.5", () => {
  expect(computeAggregate({ lb: 4, imdb: 7, tmdb: null })).toBe(77.5);
});

test("has no aggregate without a source", () => {
  expect(computeAggregate({ lb: null, imdb: null, tmdb: null })).toBeNull();
});

test("rounds an exact half up", () => {
  expect(computeAggregate({ lb: null, imdb: null, tmdb: 8.165 })).toBe(81.7);
});

test("ignores a source with zero votes", () => {
  expect(computeAggregate({ lb: 4, imdb: null, tmdb: getReliableScore(0, 0) })).toBe(80);
});

test.each([
  [3, null],
  [24, null],
  [25, 10],
  [null, 10],
])("stores a score of 10 from %s votes as %s", (voteCount, expected) => {
  expect(getReliableScore(10, voteCount)).toBe(expected);
});

test("rescales the weights when a source is missing", () => {
  expect(getWeightPercent({ lb: 4, imdb: 7, tmdb: null }, "lb")).toBe(75);
});

test("sums the same points to the same total in either order", () => {
  expect([sumPoints([70.1, 70.2, 70.3]), sumPoints([70.3, 70.2, 70.1])]).toEqual([210.6, 210.6]);
});

test("counts an unscored movie as 0 points", () => {
  expect(sumPoints([70.1, null])).toBe(70.1);
});
