import { randomUUID } from "node:crypto";

import type { List } from "@draftinee/contract/lists";
import type { MovieSummary } from "@draftinee/contract/movies";
import type { WatchlistPage } from "@draftinee/contract/watchlist";

import { buildMovie } from "./movies";
import { currentUser } from "./users";

/** A private ranked list of the current user. Its items have the sort keys 1, 2, 3. */
export function buildList(
  overrides: Partial<List> = {},
  titles = ["Alien", "Brazil", "Casino"],
): List {
  const owner = overrides.owner ?? currentUser;
  const movies = titles.map((title) => buildMovie({ title }));
  return {
    id: randomUUID(),
    ownerId: owner.id,
    owner,
    title: "Night trains",
    description: "",
    ranked: true,
    collaborative: false,
    visibility: "private",
    shareSlug: "0123456789abcdef0123456789abcdef",
    itemCount: movies.length,
    previewMovies: movies.slice(0, 3),
    createdAt: "2026-01-01T00:00:00.000Z",
    items: movies.map((movie, index) => ({
      movieId: movie.id,
      movie,
      position: index + 1,
      sortKey: index + 1,
      addedBy: owner.id,
      addedByName: owner.displayName,
      isWatched: false,
    })),
    nextCursor: null,
    nextSortKey: null,
    watchedCount: 0,
    canEdit: true,
    collaborators: [],
    ...overrides,
  };
}

export function buildWatchlistPage(movies: MovieSummary[]): WatchlistPage {
  const items = movies.map((movie) => ({
    movieId: movie.id,
    movie,
    addedAt: "2026-01-01T00:00:00.000Z",
  }));
  return { items, nextCursor: null, totalCount: items.length };
}
