import { expect, test } from "vitest";

import { runTransaction } from "#shared/database/transaction";
import { createActiveLeague, createLeague } from "#test/factories/leagues";
import { setUpTestServer } from "#test/test-server";

import { reportableLeague } from "./reportable-league";

const server = setUpTestServer();

test("gives a member's report the league's name", async () => {
  const { league, commissioner, members } = await createLeague(server);

  expect(await reportableLeague.find(server.database, league.id, members[1].id)).toEqual({
    authorId: commissioner.id,
    text: "Back Row Society",
  });
});

test("removes the name and keeps the season", async () => {
  const { league, commissioner, path } = await createActiveLeague(server);

  await runTransaction(server.database, (transaction) =>
    reportableLeague.remove(transaction, league.id),
  );

  expect((await commissioner.get(path)).body).toMatchObject({
    name: "Untitled league",
    state: "active",
  });
});
