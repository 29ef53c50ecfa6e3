import { describe, expect, test } from "vitest";

import { listEarnedBadges, rankPlayers } from "./pool-scoring";

/** Each nominee's id is its position as text. */
function buildCategory(points, positions, winnerPositions = []) {
  return {
    points,
    nominees: positions.map((position) => ({ id: String(position), position })),
    winnerIds: winnerPositions.map(String),
  };
}

function rankBallots(categories, ...ballots) {
  const players = ballots.map((pickedPositions) => ({ pickedPositions }));
  return rankPlayers(categories, players);
}

describe("rankPlayers", () => {
  test("sums the points of the correct picks", () => {
    const categories = [
      buildCategory(5, [0, 1], [0]),
      buildCategory(3, [2, 3], [3]),
      buildCategory(1, [4, 5], [4]),
    ];

    expect(rankBallots(categories, [0, 2, 4])).toMatchObject([{ score: 6, correctCount: 2 }]);
  });

  test("scores a pick of either winner of a tie", () => {
    const standings = rankBallots([buildCategory(2, [0, 1, 2], [0, 1])], [0], [1], [2]);

    expect(standings.map(({ score }) => score)).toEqual([2, 2, 0]);
  });

  test("ranks scores of 18, 18 and 15 as 1, 1 and 3", () => {
    const categories = [buildCategory(15, [0, 1], [0]), buildCategory(3, [2, 3], [2])];

    expect(rankBallots(categories, [0, 3], [0, 2], [0, 2])).toMatchObject([
      { score: 18, rank: 1 },
      { score: 18, rank: 1 },
      { score: 15, rank: 3 },
    ]);
  });

  test("counts won and pending picks, but not lost ones, in maxScore", () => {
    const categories = [
      buildCategory(5, [0, 1], [0]),
      buildCategory(3, [2, 3], [3]),
      buildCategory(1, [4, 5]),
    ];

    expect(rankBallots(categories, [0, 2, 4])[0].maxScore).toBe(6);
  });

  test("omits a skipped category from maxScore", () => {
    const categories = [buildCategory(5, [0, 1]), buildCategory(3, [2, 3])];

    expect(rankBallots(categories, [2])[0].maxScore).toBe(3);
  });
});

test.each([
  [16, 2, []],
  [17, 2, ["sharp_eye"]],
  [9, 1, ["pool_champion"]],
  [24, 1, ["sharp_eye", "perfect_ballot", "pool_champion"]],
  [0, 1, []],
])("awards %i of 24 correct at rank %i the badges %j", (correctCount, rank, expected) => {
  expect(listEarnedBadges({ correctCount, rank }, 24)).toEqual(expected);
});

test("awards Sharp Eye for exactly 70%", () => {
  expect(listEarnedBadges({ correctCount: 7, rank: 2 }, 10)).toEqual(["sharp_eye"]);
});
