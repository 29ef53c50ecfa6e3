import { expect, test } from "vitest";

import {
  countDaysLeft,
  findMainScoreSource,
  getNextSeasonSchedule,
  getUnreleasedWindow,
} from "./season";

const year2027 = { windowStart: "2027-01-01", windowEnd: "2027-12-31" };

test.each([
  ["2027-12-30T23:59:59Z", 1],
  ["2027-12-31T00:00:00Z", 0],
  ["2028-02-01T00:00:00Z", 0],
])("at %s, a season that ends on 31 December 2027 has %i days left", (now, expected) => {
  expect(countDaysLeft("2027-12-31", Date.parse(now))).toBe(expected);
});

test("starts the unreleased part of a window tomorrow", () => {
  expect(getUnreleasedWindow(year2027, Date.parse("2027-06-30T18:00:00Z"))).toEqual({
    windowStart: "2027-07-01",
    windowEnd: "2027-12-31",
  });
});

test("treats all of a future window as unreleased", () => {
  expect(getUnreleasedWindow(year2027, Date.parse("2026-06-30T18:00:00Z"))).toEqual(year2027);
});

test("schedules the next season a year later, with its draft in a week", () => {
  expect(getNextSeasonSchedule(year2027, Date.parse("2028-01-02T19:00:00Z"))).toEqual({
    windowStart: "2028-01-01",
    windowEnd: "2028-12-31",
    draftAt: "2028-01-09T19:00:00.000Z",
  });
});

test("skips seasons that are already over", () => {
  const { windowStart } = getNextSeasonSchedule(year2027, Date.parse("2030-03-01T00:00:00Z"));

  expect(windowStart).toBe("2030-01-01");
});

test("keeps the season after an 18-month one from overlapping it", () => {
  const window = { windowStart: "2027-01-01", windowEnd: "2028-06-30" };

  expect(getNextSeasonSchedule(window, Date.parse("2028-07-01")).windowStart).toBe("2029-01-01");
});

test("attributes a change to the source with the largest weighted effect", () => {
  const source = findMainScoreSource({ lb: 4, imdb: 7, tmdb: 7 }, { lb: 4.1, imdb: 7.4, tmdb: 7 });

  expect(source).toBe("lb");
});

test("never attributes a fall to a source that rose", () => {
  const source = findMainScoreSource(
    { lb: 4, imdb: 7, tmdb: 7 },
    { lb: 4.1, imdb: 6.6, tmdb: 6.5 },
  );

  expect(source).toBe("tmdb");
});
