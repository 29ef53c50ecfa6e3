import { expect, test } from "vitest";

import { computePointsChange } from "./trades";

test("computes a trade's change in exact tenths", () => {
  expect(computePointsChange([{ aggregate: 70.1 }], [{ aggregate: 70.3 }])).toBe(0.2);
});

test("counts an unscored movie as 0 points", () => {
  expect(computePointsChange([{ aggregate: 70.1 }], [{ aggregate: null }])).toBe(-70.1);
});
