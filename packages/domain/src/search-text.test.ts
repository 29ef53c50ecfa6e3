import { expect, test } from "vitest";

import { normalizeSearchText } from "./search-text";

test.each([
  ["Amélie", "amelie"],
  ["WALL·E", "wall e"],
  ["  I’m Still Here ", "im still here"],
  ["Deadpool & Wolverine", "deadpool and wolverine"],
  ["Słodki koniec", "slodki koniec"],
  ["七人の侍", "七人の侍"],
])("normalizes %j to %j", (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});
