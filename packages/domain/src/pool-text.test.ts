import { expect, test } from "vitest";

import { parseCategories, splitNomineeName } from "./pool-text";

test.each([
  ["blank lines", "Picture\nAnora\n1917\n\nSound\nWicked"],
  ["colons", "Picture:\nAnora\n1917\nSound:\nWicked"],
  ["list markers and CRLF", "1. Picture\r\n • Anora\r\n - 1917\r\n\r\n2) Sound\r\n* Wicked\r\n"],
  ["a blank line under each heading", "\nPicture\n\nAnora\n1917\n\n\nSound\n\nWicked"],
])("parses categories with %s", (_format, text) => {
  expect(parseCategories(text)).toEqual([
    { name: "Picture", nominees: [{ name: "Anora" }, { name: "1917" }] },
    { name: "Sound", nominees: [{ name: "Wicked" }] },
  ]);
});

test.each([
  ["Mikey Madison – Anora", ["Mikey Madison", "Anora"]],
  ["Flow (Latvia)", ["Flow", "Latvia"]],
  ["Spider-Man: No Way Home", ["Spider-Man: No Way Home"]],
])("splits the nominee name %s", (name, expected) => {
  expect(splitNomineeName(name)).toEqual(expected);
});
