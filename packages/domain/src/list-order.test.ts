import * as fc from "fast-check";
import { expect, test } from "vitest";

import { compareListItems, planListMove } from "./list-order";

const END_SORT_KEY = 1_800_000_000_000;

function buildItems(sortKeys) {
  return sortKeys.map((sortKey, index) => ({ movieId: "abcdefgh"[index], sortKey }));
}

function moveItem(items, fromIndex, toIndex) {
  const moves = planListMove(items, fromIndex, toIndex, END_SORT_KEY);
  return items
    .map((item) => moves.find((move) => move.movieId === item.movieId) ?? item)
    .toSorted(compareListItems);
}

const getMovieIds = (items) => items.map((item) => item.movieId);

test("changes only the moved item, to the midpoint of its neighbors", () => {
  expect(planListMove(buildItems([1, 2, 3]), 2, 1, 100)).toEqual([{ movieId: "c", sortKey: 1.5 }]);
});

test("moves an item before the first key", () => {
  expect(planListMove(buildItems([1, 2, 3]), 2, 0, 100)).toEqual([{ movieId: "c", sortKey: -999 }]);
});

test("keeps a move to the last index below endSortKey", () => {
  expect(planListMove(buildItems([1, 2, 3]), 0, 2, 4)).toEqual([{ movieId: "a", sortKey: 3.5 }]);
});

test("moves an item between two items with equal keys", () => {
  expect(getMovieIds(moveItem(buildItems([5, 5, 9]), 2, 1))).toEqual(["a", "c", "b"]);
});

test("keeps the order through 201 moves into the same gap", () => {
  let items = buildItems([1e12, 1e12 + 1, 1e12 + 2]);

  for (let count = 0; count < 201; count++) items = moveItem(items, 2, 1);

  expect(getMovieIds(items)).toEqual(["a", "c", "b"]);
});

test("reorders like an array splice for any keys", () => {
  const sortKeys = fc.array(fc.constantFrom(0, 1, 1 + Number.EPSILON, 1e12, END_SORT_KEY + 1), {
    minLength: 8,
    maxLength: 8,
  });
  fc.assert(
    fc.property(sortKeys, fc.nat(7), fc.nat(7), (keys, fromIndex, toIndex) => {
      const items = buildItems(keys).toSorted(compareListItems);
      const expected = items.toSpliced(fromIndex, 1).toSpliced(toIndex, 0, items[fromIndex]);

      expect(getMovieIds(moveItem(items, fromIndex, toIndex))).toEqual(getMovieIds(expected));
    }),
    { seed: 4, numRuns: 1000 },
  );
});
