import { feedPageSchema } from "@draftinee/contract/feed";
import {
  entryEditSchema,
  journalPageSchema,
  rateActionSchema,
  watchedMarkSchema,
} from "@draftinee/contract/journal";
import { journalStatsSchema } from "@draftinee/contract/journal-stats";
import {
  listEditSchema,
  listReorderSchema,
  listSchema,
  listSummaryPageSchema,
} from "@draftinee/contract/lists";
import { conversationPageSchema } from "@draftinee/contract/messages";
import { movieDetailSchema } from "@draftinee/contract/movie-detail";
import { profileSchema } from "@draftinee/contract/profiles";
import { watchlistPageSchema } from "@draftinee/contract/watchlist";
import storedState from "@test/fixtures/stored-state-v1.json";
import { createTestApp, pressControl } from "@test/test-app";
import { screen, waitFor } from "@testing-library/react-native";
import { z } from "zod";

// The fixture is what release 1.0 stored. Fix a failure with a migration, as docs/offline.md says.

/** In the order of the fixture's edits. */
const BODY_SCHEMAS_BY_ENDPOINT = {
  markWatched: watchedMarkSchema,
  rateMovie: rateActionSchema,
  saveJournalEntry: entryEditSchema,
  addToWatchlist: z.undefined(),
  saveList: listEditSchema,
  addListItem: z.undefined(),
  removeFromWatchlist: z.undefined(),
  deleteJournalEntry: z.undefined(),
  deleteList: z.undefined(),
  moveListItems: listReorderSchema,
  removeListItem: z.undefined(),
};

const SCHEMAS_BY_SNAPSHOT_GROUP = {
  journal: journalPageSchema,
  stats: journalStatsSchema,
  watchlist: watchlistPageSchema,
  lists: listSummaryPageSchema,
  list: listSchema,
  movie: movieDetailSchema,
  feed: feedPageSchema,
  conversations: conversationPageSchema,
  "own-profile": profileSchema,
};

/** Returns the storage row that redux-persist 6 writes for a slice. */
function serializeSlice(state) {
  const fields = Object.entries(state).map(([key, value]) => [key, JSON.stringify(value)]);
  return JSON.stringify(Object.fromEntries(fields));
}

async function openStoredAppOffline(url) {
  const app = createTestApp();
  for (const [sliceName, state] of Object.entries(storedState)) {
    await app.services.storage.setItem(`persist:${sliceName}`, serializeSlice(state));
  }
  await app.services.tokenStore.writeToken("test-token");
  await app.setOffline(true);
  await app.open(url, { user: null });
  return app;
}

function getTitles() {
  return screen
    .getAllByText(/^(Anora|Conclave|Flow|Heat|Stalker)$/)
    .map((text) => text.props.children);
}

describe("state stored at version 1", () => {
  test("shows the diary with its unsent log and deletion", async () => {
    await openStoredAppOffline("/journal");

    expect(getTitles()).toEqual(["Anora", "Heat"]);
  });

  test("shows a list with its unsent move and removal", async () => {
    await openStoredAppOffline("/journal?view=lists");

    await pressControl(/Night trains/);

    expect(getTitles()).toEqual(["Stalker", "Heat"]);
  });

  test("keeps the unsent message and ballot pick", async () => {
    const { runtime } = await openStoredAppOffline("/settings");

    expect(runtime.store.getState()).toMatchObject({
      composer: { unsentMessages: [{ body: "Running late" }] },
      ballot: { unsavedPicks: { length: 1 } },
    });
  });

  test("holds snapshots that match the current contract", async () => {
    const { runtime } = await openStoredAppOffline("/settings");

    const results = runtime.store.getState().snapshots.items.map(({ key, data }) => {
      const schema = SCHEMAS_BY_SNAPSHOT_GROUP[key.split(":")[0]];
      return { key, error: schema.safeParse(data.pages?.[0] ?? data).error };
    });

    expect(results).toHaveLength(10);
    expect(results.filter(({ error }) => error)).toEqual([]);
  });

  test("sends each edit in order, with a body that the current contract accepts", async () => {
    const app = await openStoredAppOffline("/settings");
    const acceptedEndpoints = [];
    for (const [endpointName, bodySchema] of Object.entries(BODY_SCHEMAS_BY_ENDPOINT)) {
      app.api.respond(endpointName, ({ body }) => {
        if (bodySchema.safeParse(body).success) acceptedEndpoints.push(endpointName);
      });
    }

    await app.setOffline(false);

    await waitFor(() => expect(acceptedEndpoints).toEqual(Object.keys(BODY_SCHEMAS_BY_ENDPOINT)));
  });
});
