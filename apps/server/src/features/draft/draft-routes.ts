import { createPageSchema, idParamsSchema, searchQuerySchema } from "@draftinee/contract/common";
import {
  autoPickRequestSchema,
  draftPickSchema,
  draftSchema,
  pickRequestSchema,
  queueRequestSchema,
  undoRequestSchema,
} from "@draftinee/contract/draft";
import { movieSummarySchema } from "@draftinee/contract/movies";

import { requireLeague } from "#features/leagues/league-access";
import { defineRoute, type Route } from "#shared/http/route";

import { pauseDraft, resumeDraft, undoLastPick } from "./draft-control-service";
import { getDraft, searchAvailableMovies } from "./draft-room-service";
import { startDraftNow } from "./draft-start-service";
import { makeManualPick } from "./pick-service";
import { saveQueue, setAutoPick } from "./queue-service";

export const draftRoutes: Route[] = [
  defineRoute({
    operationId: "getDraft",
    method: "get",
    path: "/leagues/:id/draft",
    cacheTags: ["leagues"],
    params: idParamsSchema,
    response: draftSchema,
    handle: ({ database }, { userId, params }) => getDraft(database, params.id, userId),
  }),
  defineRoute({
    operationId: "searchAvailableMovies",
    method: "get",
    path: "/leagues/:id/available-movies",
    cacheTags: ["leagues", "available-movies"],
    params: idParamsSchema,
    query: searchQuerySchema,
    response: createPageSchema(movieSummarySchema),
    handle: async ({ database }, { userId, params, query }) =>
      searchAvailableMovies(database, await requireLeague(database, params.id, userId), query),
  }),
  defineRoute({
    operationId: "makePick",
    method: "post",
    path: "/leagues/:id/picks",
    params: idParamsSchema,
    body: pickRequestSchema,
    response: draftPickSchema,
    handle: ({ database }, { userId, params, body }) =>
      makeManualPick(database, params.id, userId, body),
  }),
  defineRoute({
    operationId: "saveQueue",
    method: "put",
    path: "/leagues/:id/queue",
    params: idParamsSchema,
    body: queueRequestSchema,
    handle: ({ database }, { userId, params, body }) =>
      saveQueue(database, params.id, userId, body.movieIds),
  }),
  defineRoute({
    operationId: "setAutoPick",
    method: "put",
    path: "/leagues/:id/auto-pick",
    params: idParamsSchema,
    body: autoPickRequestSchema,
    handle: ({ database }, { userId, params, body }) =>
      setAutoPick(database, params.id, userId, body.autoPick),
  }),
  defineRoute({
    operationId: "startDraft",
    method: "post",
    path: "/leagues/:id/draft/start",
    cacheTags: ["leagues"],
    params: idParamsSchema,
    handle: ({ database }, { userId, params }) => startDraftNow(database, params.id, userId),
  }),
  defineRoute({
    operationId: "pauseDraft",
    method: "post",
    path: "/leagues/:id/draft/pause",
    params: idParamsSchema,
    handle: ({ database }, { userId, params }) => pauseDraft(database, params.id, userId),
  }),
  defineRoute({
    operationId: "resumeDraft",
    method: "post",
    path: "/leagues/:id/draft/resume",
    params: idParamsSchema,
    handle: ({ database }, { userId, params }) => resumeDraft(database, params.id, userId),
  }),
  defineRoute({
    operationId: "undoPick",
    method: "post",
    path: "/leagues/:id/draft/undo",
    params: idParamsSchema,
    body: undoRequestSchema,
    handle: ({ database }, { userId, params, body }) =>
      undoLastPick(database, params.id, userId, body.overall),
  }),
];
