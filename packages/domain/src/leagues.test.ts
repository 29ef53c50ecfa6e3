import { expect, test } from "vitest";

import { rankTeams } from "./leagues";

function getRankedSlots(teams) {
  return rankTeams(teams.map((team) => ({ isFormer: false, ...team }))).map(
    (team) => team.draftSlot,
  );
}

test("ranks the highest total first", () => {
  const teams = [
    { draftSlot: 1, points: 10 },
    { draftSlot: 2, points: 10.1 },
  ];
  expect(getRankedSlots(teams)).toEqual([2, 1]);
});

test("breaks a tie by the earlier draft slot", () => {
  const teams = [
    { draftSlot: 3, points: 10 },
    { draftSlot: 2, points: 10 },
  ];
  expect(getRankedSlots(teams)).toEqual([2, 3]);
});

test("ranks a former member last", () => {
  const teams = [
    { draftSlot: 1, points: 99, isFormer: true },
    { draftSlot: 2, points: 10 },
  ];
  expect(getRankedSlots(teams)).toEqual([2, 1]);
});
