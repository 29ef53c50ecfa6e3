import { idParamsSchema, pageQuerySchema } from "@draftinee/contract/common";
import {
  entryEditSchema,
  journalEntrySchema,
  journalPageSchema,
  journalQuerySchema,
  locationPageSchema,
  memberJournalPageSchema,
  rateActionSchema,
  viewerMovieStateSchema,
  watchedMarkSchema,
} from "@draftinee/contract/journal";
import {
  journalStatsSchema,
  statsQuerySchema,
  watchedMoviePageSchema,
} from "@draftinee/contract/journal-stats";
import { editTimeSchema } from "@draftinee/contract/sync";
import { z } from "zod";

import { defineRoute, type Route } from "#shared/http/route";

import { listMemberJournal, removeEntry, saveEntry } from "./entry-service";
import { listOwnEntries, listOwnLocations } from "./journal-queries";
import { rateMovie } from "./rating-service";
import { getJournalStats, listWatchedMovies } from "./stats-queries";
import { getViewerMovieState } from "./viewer-state-queries";
import { saveWatchedMark } from "./watched-mark-service";

export const journalRoutes: Route[] = [
  defineRoute({
    operationId: "listJournal",
    method: "get",
    path: "/journal",
    cacheTags: ["journal", "reviews"],
    query: journalQuerySchema,
    response: journalPageSchema,
    handle: ({ database }, { userId, query }) => listOwnEntries(database, userId, query),
  }),
  defineRoute({
    operationId: "saveJournalEntry",
    method: "post",
    path: "/journal",
    cacheTags: ["journal", "reviews", "watchlist"],
    body: entryEditSchema,
    response: z.union([journalEntrySchema, z.null()]),
    handle: ({ database }, { userId, body }) => saveEntry(database, userId, body),
  }),
  defineRoute({
    operationId: "deleteJournalEntry",
    method: "delete",
    path: "/journal/:id",
    cacheTags: ["journal", "reviews"],
    params: idParamsSchema,
    query: editTimeSchema,
    handle: ({ database }, { userId, params, query }) =>
      removeEntry(database, userId, params.id, query.editedAt),
  }),
  defineRoute({
    operationId: "listLocations",
    method: "get",
    path: "/journal/locations",
    cacheTags: ["journal"],
    query: pageQuerySchema,
    response: locationPageSchema,
    handle: ({ database }, { userId, query }) => listOwnLocations(database, userId, query),
  }),
  defineRoute({
    operationId: "getJournalStats",
    method: "get",
    path: "/journal/stats",
    cacheTags: ["journal"],
    query: statsQuerySchema,
    response: journalStatsSchema,
    handle: ({ database }, { userId, query }) => getJournalStats(database, userId, query.year),
  }),
  defineRoute({
    operationId: "listWatchedMovies",
    method: "get",
    path: "/journal/movies",
    cacheTags: ["journal"],
    query: pageQuerySchema,
    response: watchedMoviePageSchema,
    handle: ({ database }, { userId, query }) => listWatchedMovies(database, userId, query),
  }),
  defineRoute({
    operationId: "getViewerMovieState",
    method: "get",
    path: "/journal/movies/:id",
    cacheTags: ["journal"],
    params: idParamsSchema,
    response: viewerMovieStateSchema,
    handle: ({ database }, { userId, params }) => getViewerMovieState(database, userId, params.id),
  }),
  defineRoute({
    operationId: "listMemberJournal",
    method: "get",
    path: "/users/:id/journal",
    cacheTags: ["journal", "relationships"],
    params: idParamsSchema,
    query: pageQuerySchema,
    response: memberJournalPageSchema,
    handle: ({ database }, { userId, params, query }) =>
      listMemberJournal(database, userId, params.id, query),
  }),
  defineRoute({
    operationId: "rateMovie",
    method: "put",
    path: "/movies/:id/rating",
    cacheTags: ["journal"],
    params: idParamsSchema,
    body: rateActionSchema,
    handle: ({ database }, { userId, params, body }) =>
      rateMovie(database, userId, params.id, body),
  }),
  defineRoute({
    operationId: "markWatched",
    method: "put",
    path: "/movies/:id/watched",
    cacheTags: ["journal", "watchlist"],
    params: idParamsSchema,
    body: watchedMarkSchema,
    handle: ({ database }, { userId, params, body }) =>
      saveWatchedMark(database, userId, params.id, body),
  }),
];
