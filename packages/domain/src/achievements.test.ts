import { expect, test } from "vitest";

import { isEarned, listAchievements } from "./achievements";

const ZERO_COUNTS = { filmCount: 0, reviewCount: 0, draftCount: 0, tradeCount: 0, seasonCount: 0 };

function listEarnedKinds(counts) {
  return listAchievements({ ...ZERO_COUNTS, ...counts })
    .filter(isEarned)
    .map(({ kind }) => kind);
}

test("gives a new member no achievement", () => {
  expect(listEarnedKinds({})).toEqual([]);
});

test.each([
  [24, ["first_film"]],
  [25, ["first_film", "films_25"]],
])("earns for %i films the achievements %j", (filmCount, expected) => {
  expect(listEarnedKinds({ filmCount })).toEqual(expected);
});

test("lists only the next unearned target of a count", () => {
  const achievements = listAchievements({ ...ZERO_COUNTS, filmCount: 30 });

  expect(achievements.filter(({ kind }) => kind.startsWith("films_"))).toEqual([
    { kind: "films_25", progress: 25, target: 25 },
    { kind: "films_100", progress: 30, target: 100 },
  ]);
});
