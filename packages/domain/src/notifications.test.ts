import { expect, test } from "vitest";

import { createPreview } from "./notifications";

test("joins a preview's lines", () => {
  expect(createPreview("Heat\n\nat 8?")).toBe("Heat at 8?");
});

test("cuts a long preview between code points", () => {
  expect(createPreview("🎬".repeat(201))).toBe(`${"🎬".repeat(199)}…`);
});
