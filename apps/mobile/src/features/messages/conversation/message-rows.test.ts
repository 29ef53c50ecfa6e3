import { buildMessage } from "@test/builders/messages";
import { buildUser, currentUser } from "@test/builders/users";

import { buildMessageRows } from "./message-rows";

const maya = buildUser("Maya");

/** Takes `[sender, local time]` pairs, newest first. */
function buildRows(...entries) {
  const messages = entries.map(([sender, createdAt]) => buildMessage(sender, { createdAt }));
  return buildMessageRows(messages, [], currentUser);
}

test("clusters one sender's messages that are 4 minutes apart", () => {
  expect(buildRows([maya, "2027-01-08T10:04"], [maya, "2027-01-08T10:00"])).toMatchObject([
    { isClusterStart: false, isClusterEnd: true },
    { isClusterStart: true, isClusterEnd: false },
  ]);
});

test("starts a new cluster after 5 minutes", () => {
  const [newest] = buildRows([maya, "2027-01-08T10:05"], [maya, "2027-01-08T10:00"]);
  expect(newest).toMatchObject({ isClusterStart: true, isDayStart: false });
});

test("starts a new cluster for another sender", () => {
  const [newest] = buildRows([currentUser, "2027-01-08T10:00"], [maya, "2027-01-08T10:00"]);
  expect(newest).toMatchObject({ isClusterStart: true, isOwn: true });
});

test("starts a new day at local midnight", () => {
  const [newest] = buildRows([maya, "2027-01-09T00:00"], [maya, "2027-01-08T23:59"]);
  expect(newest).toMatchObject({ isClusterStart: true, isDayStart: true });
});

test("lists an unsent message once when the history also has it", () => {
  const message = buildMessage(currentUser);
  const { clientId, conversationId, body, createdAt } = message;

  const rows = buildMessageRows(
    [message],
    [{ clientId, conversationId, body, createdAt }],
    currentUser,
  );

  expect(rows.map((row) => row.message)).toEqual([message]);
});
