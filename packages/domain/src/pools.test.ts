import { expect, test } from "vitest";

import { getPresetPoints } from "./pools";

test.each([
  ["weighted", "Best Picture", 5],
  ["weighted", "Actress in a Supporting Role", 3],
  ["weighted", "Writing (Original Screenplay)", 3],
  ["weighted", "Best Film Editing", 1],
  ["equal", "Best Picture", 1],
])("the %s preset gives %s %i points", (preset, categoryName, expected) => {
  expect(getPresetPoints(preset, categoryName)).toBe(expected);
});
