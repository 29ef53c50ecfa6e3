import { expect, test } from "vitest";

import { findCurrentRating, getDateInTimeZone } from "./journal";

const marchEntry = { watchedOn: "2026-03-01", rating: 4, ratedAt: "2026-03-01T20:00:00.000Z" };

test("returns 9 January in Auckland while it is 8 January in UTC", () => {
  expect(getDateInTimeZone(new Date("2027-01-08T11:10:00Z"), "Pacific/Auckland")).toBe(
    "2027-01-09",
  );
});

test("takes the rating of the latest viewing when an older one is logged afterwards", () => {
  const olderEntry = { watchedOn: "2015-06-01", rating: 2, ratedAt: "2026-04-01T20:00:00.000Z" };

  expect(findCurrentRating([olderEntry, marchEntry], null)?.rating).toBe(4);
});

test("ignores a later unrated viewing", () => {
  const unratedEntry = {
    watchedOn: "2026-04-01",
    rating: null,
    ratedAt: "2026-04-01T20:00:00.000Z",
  };

  expect(findCurrentRating([unratedEntry, marchEntry], null)?.rating).toBe(4);
});

test("takes a Rate action made after the entry was rated", () => {
  const rateAction = { rating: 5, ratedAt: "2026-03-02T09:00:00.000Z" };

  expect(findCurrentRating([marchEntry], rateAction)?.rating).toBe(5);
});

test("takes an entry rated after the Rate action", () => {
  const rateAction = { rating: 5, ratedAt: "2026-02-01T09:00:00.000Z" };

  expect(findCurrentRating([marchEntry], rateAction)?.rating).toBe(4);
});
