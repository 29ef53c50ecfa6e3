import { expect, test } from "vitest";

import { listReaders } from "./messages";

const message = { senderId: "ada", sequence: 5 };

test("counts a member as a reader from the message's sequence on", () => {
  const members = [
    { userId: "bruno", lastReadSequence: 4 },
    { userId: "carmen", lastReadSequence: 5 },
  ];
  expect(listReaders(message, members)).toEqual([{ userId: "carmen", lastReadSequence: 5 }]);
});

test("does not count the sender as a reader", () => {
  expect(listReaders(message, [{ userId: "ada", lastReadSequence: 9 }])).toEqual([]);
});
