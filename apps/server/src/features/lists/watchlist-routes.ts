import { editTimeSchema } from "@draftinee/contract/sync";
import {
  watchlistPageSchema,
  watchlistParamsSchema,
  watchlistQuerySchema,
} from "@draftinee/contract/watchlist";

import { runTransaction } from "#shared/database/transaction";
import { defineRoute, type Route } from "#shared/http/route";

import { addToWatchlist, listWatchlist, removeFromWatchlist } from "./watchlist-service";

export const watchlistRoutes: Route[] = [
  defineRoute({
    operationId: "listWatchlist",
    method: "get",
    path: "/watchlist",
    cacheTags: ["watchlist"],
    query: watchlistQuerySchema,
    response: watchlistPageSchema,
    handle: ({ database }, { userId, query }) => listWatchlist(database, userId, query),
  }),
  defineRoute({
    operationId: "addToWatchlist",
    method: "put",
    path: "/watchlist/:movieId",
    cacheTags: ["watchlist"],
    params: watchlistParamsSchema,
    query: editTimeSchema,
    handle: ({ database }, { userId, params, query }) =>
      runTransaction(database, (transaction) =>
        addToWatchlist(transaction, userId, params.movieId, query.editedAt),
      ),
  }),
  defineRoute({
    operationId: "removeFromWatchlist",
    method: "delete",
    path: "/watchlist/:movieId",
    cacheTags: ["watchlist"],
    params: watchlistParamsSchema,
    query: editTimeSchema,
    handle: ({ database }, { userId, params, query }) =>
      runTransaction(database, (transaction) =>
        removeFromWatchlist(transaction, userId, params.movieId, query.editedAt),
      ),
  }),
];
