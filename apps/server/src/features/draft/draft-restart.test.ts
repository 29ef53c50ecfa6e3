import pg from "pg";
import { expect, onTestFinished, test } from "vitest";

import { createDraftingLeague, expirePick, getDraft } from "#test/factories/leagues";
import { signInUser } from "#test/factories/users";
import { setUpTestServer, startTestServer } from "#test/test-server";

const server = setUpTestServer();

/** Stops the server, and returns a connection with which the test edits its database meanwhile. */
async function stopServer() {
  await server.stop();
  const database = new pg.Client(server.databaseUrl);
  await database.connect();
  onTestFinished(() => database.end());
  return database;
}

/** Starts the server again, and returns `fixture` with a commissioner who calls its new port. */
async function restartServer(fixture) {
  Object.assign(server, await startTestServer(server.databaseUrl));
  return { ...fixture, commissioner: await signInUser(server, fixture.commissioner) };
}

test("after an hour of downtime, makes one expired pick and gives the next a full timer", async () => {
  const fixture = await createDraftingLeague(server, { pickTimerSec: 300 });
  const database = await stopServer();
  await expirePick({ database }, fixture, 3_600_000);

  const restartedFixture = await restartServer(fixture);

  await expect
    .poll(async () => {
      const { overall, deadlineAt } = (await getDraft(restartedFixture)).clock;
      const remainingMinutes = Math.ceil((Date.parse(deadlineAt) - Date.now()) / 60_000);
      return { overall, remainingMinutes };
    })
    .toEqual({ overall: 2, remainingMinutes: 5 });
});

test("makes one league's expired pick while a league that was due earlier is locked", async () => {
  const lockedFixture = await createDraftingLeague(server);
  const fixture = await createDraftingLeague(server);
  const database = await stopServer();
  await expirePick({ database }, lockedFixture, 60_000);
  await expirePick({ database }, fixture);
  await database.query("begin");
  await database.query("select from leagues where id = $1 for update", [lockedFixture.league.id]);

  const restartedFixture = await restartServer(fixture);

  await expect.poll(async () => (await getDraft(restartedFixture)).picks).toHaveLength(1);
});
