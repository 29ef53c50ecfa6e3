import { expect, test } from "vitest";

import { canReply } from "./social";

const VIEWERS = {
  author: { isAuthor: true, isFollower: false },
  follower: { isAuthor: false, isFollower: true },
  stranger: { isAuthor: false, isFollower: false },
};

test.each([
  ["everyone", "stranger", true],
  ["followers", "stranger", false],
  ["followers", "follower", true],
  ["followers", "author", true],
  ["nobody", "follower", false],
  ["nobody", "author", true],
])("canReply with the policy %s for the %s is %s", (replyPolicy, viewer, expected) => {
  expect(canReply(replyPolicy, VIEWERS[viewer])).toBe(expected);
});
