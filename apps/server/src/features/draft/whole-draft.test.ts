import { getDraftSlot } from "@draftinee/domain/draft";
import * as fc from "fast-check";
import { expect, test } from "vitest";

import { createDraftingLeague, getDraft } from "#test/factories/leagues";
import { setUpTestServer } from "#test/test-server";

const server = setUpTestServer();

const actionArbitrary = fc.record({
  kind: fc.constantFrom(
    "pick",
    "pick",
    "pick",
    "queue",
    "autoPick",
    "pause",
    "resume",
    "resume",
    "undo",
  ),
  managerIndex: fc.nat(3),
  movieIndex: fc.nat(19),
});

function sendAction(
  { commissioner, managers, movies, path },
  clock,
  { kind, managerIndex, movieIndex },
) {
  const movieId = movies[movieIndex].id;
  switch (kind) {
    case "pick":
      return managers
        .find(({ id }) => id === clock.userId)
        .post(`${path}/picks`, { overall: clock.overall, movieId });
    case "queue":
      return managers[managerIndex].put(`${path}/queue`, { movieIds: [movieId] });
    case "autoPick":
      return managers[managerIndex].put(`${path}/auto-pick`, { autoPick: movieIndex % 2 === 0 });
    default:
      return commissioner.post(`${path}/draft/${kind}`, { overall: clock.overall - 1 });
  }
}

/** Sends each batch concurrently, then auto-picks the rest. Returns every response status. */
async function runDraft(fixture, batches) {
  const statuses = [];
  for (const batch of batches) {
    const { clock } = await getDraft(fixture);
    if (!clock) break;
    const responses = await Promise.all(batch.map((action) => sendAction(fixture, clock, action)));
    statuses.push(...responses.map((response) => response.status));
  }
  await fixture.commissioner.post(`${fixture.path}/draft/resume`);
  for (const manager of fixture.managers)
    await manager.put(`${fixture.path}/auto-pick`, { autoPick: true });
  return statuses;
}

test(
  "any concurrent actions end in a full snake draft of distinct movies",
  { timeout: 180_000 },
  async () => {
    const batchesArbitrary = fc.array(fc.array(actionArbitrary, { minLength: 1, maxLength: 4 }), {
      minLength: 10,
      maxLength: 25,
    });
    const property = fc.asyncProperty(
      fc.integer({ min: 4, max: 7 }),
      batchesArbitrary,
      async (teamCount, batches) => {
        const fixture = await createDraftingLeague(server, { teamCount });

        const statuses = await runDraft(fixture, batches);

        const { picks } = await getDraft(fixture);
        const expectedUserIds = Array.from(
          { length: teamCount * 5 },
          (_, index) => fixture.managers[getDraftSlot(index + 1, teamCount) - 1].id,
        );
        expect(statuses).not.toContain(500);
        expect(picks.map((pick) => pick.userId)).toEqual(expectedUserIds);
        expect(new Set(picks.map((pick) => pick.movieId)).size).toBe(teamCount * 5);
      },
    );
    await fc.assert(property, { seed: 3, numRuns: 10 });
  },
);
