import type { MovieSummary } from "@draftinee/contract/movies";
import { createSelector, createSlice } from "@reduxjs/toolkit";

import { api } from "@/shared/api/generated-api";
import { listPageItems } from "@/shared/api/list-page-items";

import { pickMovieSummary } from "./pick-movie-summary";

/** Each source has its own limit, so that many searches cannot evict the watchlist. */
const MAX_MOVIES_PER_SOURCE = 150;

type Source = "opened" | "watchlist" | "popular" | "journal" | "browsed";
type SavedMoviesState = Record<Source, MovieSummary[]>;

const initialState: SavedMoviesState = {
  opened: [],
  watchlist: [],
  popular: [],
  journal: [],
  browsed: [],
};

/** Keeps the first of the movies that share an id. */
function removeDuplicates(movies: MovieSummary[]): MovieSummary[] {
  const moviesById = new Map<string, MovieSummary>();
  for (const movie of movies) if (!moviesById.has(movie.id)) moviesById.set(movie.id, movie);
  return [...moviesById.values()];
}

function saveMovies(state: SavedMoviesState, source: Source, movies: MovieSummary[]): void {
  state[source] = removeDuplicates([...movies, ...state[source]]).slice(0, MAX_MOVIES_PER_SOURCE);
}

/** The movies that can be searched and logged offline, newest first within each source. */
export const savedMoviesSlice = createSlice({
  name: "savedMovies",
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    const { endpoints } = api;
    builder
      .addMatcher(endpoints.getMovie.matchFulfilled, (state, { payload }) => {
        saveMovies(state, "opened", [pickMovieSummary(payload)]);
      })
      .addMatcher(endpoints.listWatchlistPages.matchFulfilled, (state, { payload }) => {
        const movies = listPageItems(payload).map((item) => item.movie);
        saveMovies(state, "watchlist", movies);
      })
      .addMatcher(endpoints.searchMovies.matchFulfilled, (state, { payload }) => {
        saveMovies(state, "popular", payload.items);
      })
      .addMatcher(endpoints.listJournalPages.matchFulfilled, (state, { payload }) => {
        const movies = listPageItems(payload).map((entry) => entry.movie);
        saveMovies(state, "journal", movies);
      })
      .addMatcher(endpoints.searchMoviesPages.matchFulfilled, (state, { payload }) => {
        saveMovies(state, "browsed", listPageItems(payload));
      });
  },
  selectors: {
    selectSavedMovies: createSelector(
      [(state: SavedMoviesState) => state],
      ({ opened, watchlist, popular, journal, browsed }) =>
        removeDuplicates([...opened, ...watchlist, ...popular, ...journal, ...browsed]),
    ),
  },
});

export const { selectSavedMovies } = savedMoviesSlice.selectors;
