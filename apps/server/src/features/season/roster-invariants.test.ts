import * as fc from "fast-check";
import { expect, test } from "vitest";

import { createSeason, getOwnerIds, postOffer, setReleaseDate } from "#test/factories/seasons";
import { setUpTestServer } from "#test/test-server";

const server = setUpTestServer();

const operationArbitrary = fc.record({
  kind: fc.constantFrom("offer", "offer", "accept", "accept", "veto", "replace"),
  firstIndex: fc.nat(),
  secondIndex: fc.nat(),
});
/** The operations of a batch run concurrently, all based on the state before the batch. */
const batchesArbitrary = fc.array(fc.array(operationArbitrary, { minLength: 6, maxLength: 10 }), {
  minLength: 6,
  maxLength: 8,
});

function getCyclicItem(items, index) {
  return items[index % items.length];
}

async function readState(season) {
  const { rows: trades } = await server.database.query(
    `select id, state, from_id as "fromId", to_id as "toId", give_movie_ids as give, get_movie_ids as get
     from trades where league_id = $1 order by resolved_at, created_at`,
    [season.league.id],
  );
  return { trades, ownerIds: await getOwnerIds(season) };
}

/** Uses only the first 6 picks and the undrafted movies, so that operations often conflict. */
async function runOperation(season, { trades, ownerIds }, { kind, firstIndex, secondIndex }) {
  const getManager = (userId) => season.managers.find((manager) => manager.id === userId);
  const getTrade = (state) =>
    getCyclicItem(
      trades.filter((trade) => trade.state === state),
      firstIndex,
    );
  const undraftedMovies = season.movies.slice(20);
  const movies = [...season.movies.slice(0, 6), ...undraftedMovies].filter(
    (movie) => ownerIds[movie.id],
  );
  const movieId = getCyclicItem(movies, firstIndex).id;
  const owner = getManager(ownerIds[movieId]);

  switch (kind) {
    case "offer": {
      const requestedId = getCyclicItem(movies, secondIndex).id;
      return postOffer(season, owner, getManager(ownerIds[requestedId]), {
        give: [movieId],
        get: [requestedId],
      });
    }
    case "accept": {
      const trade = getTrade("pending");
      return trade && getManager(trade.toId).post(`/trades/${trade.id}/accept`);
    }
    case "veto": {
      const trade = getTrade("accepted");
      return trade && season.commissioner.post(`/trades/${trade.id}/veto`);
    }
    default: {
      const replacement = {
        movieId,
        replacementId: getCyclicItem(undraftedMovies, secondIndex).id,
      };
      const { status } = await owner.post(`${season.path}/replacements`, replacement);
      return { status, replacement: status === 204 ? replacement : undefined };
    }
  }
}

/** Replays the accepted trades on the drafted rosters, with each replacement as its original. */
function computeExpectedOwnerIds(draftedOwnerIds, trades, replacementIds) {
  const getCurrentId = (movieId) => replacementIds.get(movieId) ?? movieId;
  const ownerIds = {};
  for (const [movieId, userId] of Object.entries(draftedOwnerIds))
    ownerIds[getCurrentId(movieId)] = userId;
  for (const trade of trades.filter(({ state }) => state === "accepted")) {
    ownerIds[getCurrentId(trade.give[0])] = trade.toId;
    ownerIds[getCurrentId(trade.get[0])] = trade.fromId;
  }
  return ownerIds;
}

test(
  "concurrent offers, accepts, vetoes and replacements leave each movie one owner and lose none",
  { timeout: 180_000 },
  async () => {
    const succeededKinds = new Set();

    const property = fc.asyncProperty(batchesArbitrary, async (batches) => {
      const season = await createSeason(server);
      for (const movie of season.movies.slice(0, 4)) await setReleaseDate(server, movie, null);
      const replacementIds = new Map();
      let state = await readState(season);
      const draftedOwnerIds = state.ownerIds;

      for (const batch of batches) {
        const results = await Promise.all(
          batch.map((operation) => runOperation(season, state, operation)),
        );
        for (const [index, result] of results.entries()) {
          if (!result) continue;
          expect(result.status).toBeLessThan(500);
          if (result.status < 300) succeededKinds.add(batch[index].kind);
          if (result.replacement)
            replacementIds.set(result.replacement.movieId, result.replacement.replacementId);
        }

        state = await readState(season);
        const owners = Object.values(state.ownerIds);
        const rosterSizes = season.managers.map(
          ({ id }) => owners.filter((ownerId) => ownerId === id).length,
        );
        expect(rosterSizes).toEqual([5, 5, 5, 5]);
        expect(state.ownerIds).toEqual(
          computeExpectedOwnerIds(draftedOwnerIds, state.trades, replacementIds),
        );
      }
    });
    await fc.assert(property, { seed: 20_270_108, numRuns: 10, endOnFailure: true });

    expect(succeededKinds).toEqual(new Set(["offer", "accept", "veto", "replace"]));
  },
);
