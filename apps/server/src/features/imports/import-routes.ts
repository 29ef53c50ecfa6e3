import { idParamsSchema, pageQuerySchema } from "@draftinee/contract/common";
import {
  filmMatchParamsSchema,
  filmMatchSchema,
  importPageSchema,
  importRowPageSchema,
  importRowsQuerySchema,
  importSchema,
  importUploadSchema,
  unmatchedFilmPageSchema,
  UPLOAD_TOO_LARGE_MESSAGE,
} from "@draftinee/contract/imports";
import { MAX_UPLOAD_BYTES } from "@draftinee/domain/imports";

import { defineRoute, type Route } from "#shared/http/route";

import { listImports } from "./import-queries";
import { listImportRows } from "./import-row-queries";
import { chooseMatch, requireImport, startImport } from "./import-service";
import { listUnmatchedFilms } from "./matching/match-queries";
import { undoImport } from "./undo-service";
import { IMPORTED_DATA_TAGS } from "./writing/batch-writer";

const MULTIPART_OVERHEAD_BYTES = 4096;

export const importRoutes: Route[] = [
  defineRoute({
    operationId: "startImport",
    method: "post",
    path: "/imports",
    cacheTags: ["imports"],
    rateLimit: { name: "import", maxCount: 60, windowSec: 900 },
    body: importUploadSchema,
    bodyFormat: "multipart",
    bodyLimit: {
      maxBytes: MAX_UPLOAD_BYTES + MULTIPART_OVERHEAD_BYTES,
      message: UPLOAD_TOO_LARGE_MESSAGE,
    },
    response: importSchema,
    handle: (context, { userId, body }) => startImport(context, userId, body),
  }),
  defineRoute({
    operationId: "listImports",
    method: "get",
    path: "/imports",
    cacheTags: ["imports"],
    query: pageQuerySchema,
    response: importPageSchema,
    handle: ({ database }, { userId, query }) => listImports(database, userId, query),
  }),
  defineRoute({
    operationId: "getImport",
    method: "get",
    path: "/imports/:id",
    cacheTags: ["imports"],
    params: idParamsSchema,
    response: importSchema,
    handle: ({ database }, { userId, params }) =>
      requireImport(database, { importId: params.id, userId }),
  }),
  defineRoute({
    operationId: "listImportRows",
    method: "get",
    path: "/imports/:id/rows",
    cacheTags: ["imports"],
    params: idParamsSchema,
    query: importRowsQuerySchema,
    response: importRowPageSchema,
    async handle({ database }, { userId, params, query }) {
      await requireImport(database, { importId: params.id, userId });
      return listImportRows(database, params.id, query);
    },
  }),
  defineRoute({
    operationId: "listUnmatchedFilms",
    method: "get",
    path: "/imports/:id/unmatched-films",
    cacheTags: ["imports"],
    params: idParamsSchema,
    query: pageQuerySchema,
    response: unmatchedFilmPageSchema,
    async handle({ database }, { userId, params, query }) {
      await requireImport(database, { importId: params.id, userId });
      return listUnmatchedFilms(database, params.id, query);
    },
  }),
  defineRoute({
    operationId: "matchImportedFilm",
    method: "put",
    path: "/imports/:id/matches/:filmKey",
    cacheTags: IMPORTED_DATA_TAGS,
    params: filmMatchParamsSchema,
    body: filmMatchSchema,
    handle: ({ database }, { userId, params, body }) =>
      chooseMatch(database, { importId: params.id, userId }, params.filmKey, body.movieId),
  }),
  defineRoute({
    operationId: "undoImport",
    method: "delete",
    path: "/imports/:id",
    cacheTags: IMPORTED_DATA_TAGS,
    params: idParamsSchema,
    handle: ({ database }, { userId, params }) =>
      undoImport(database, { importId: params.id, userId }),
  }),
];
