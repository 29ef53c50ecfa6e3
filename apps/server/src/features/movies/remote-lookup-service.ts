import type { SearchQuery } from "@draftinee/contract/common";
import type { MovieSummary } from "@draftinee/contract/movies";
import { normalizeSearchText } from "@draftinee/domain/search-text";

import type { ServerContext } from "#shared/context";
import { enqueueJob } from "#shared/jobs/job";
import type { MovieProvider, RemoteMovie } from "#shared/ports/movie-sources";

import { syncFoundMoviesJob } from "./catalog-jobs";
import { runCatalogTransaction, saveFilmmakers, saveRemoteMovies } from "./catalog-service";
import { findFilmmakerTmdbId, insertFilmmakerCredits } from "./credit-queries";
import { listMovieSummaries } from "./movies-queries";
import { hasUnexpiredLookup, upsertLookup } from "./remote-lookup-queries";

const LOOKUP_TIMEOUT_MS = 1500;
const LOOKUP_LIFETIME_SEC = 86_400;
/** A circuit breaker: after a timeout, no process sends a lookup while this key is unexpired. */
const OUTAGE_KEY = "outage";
const OUTAGE_LIFETIME_SEC = 30;

/** Runs `lookup` at most once a day for `key`. After a failure, the caller reads what is stored. */
async function runLookup(
  { database, logger, movieProvider }: ServerContext,
  key: string,
  lookup: (movieProvider: MovieProvider, signal: AbortSignal) => Promise<void>,
): Promise<void> {
  if (!movieProvider || (await hasUnexpiredLookup(database, [key, OUTAGE_KEY]))) return;

  const signal = AbortSignal.timeout(LOOKUP_TIMEOUT_MS);
  try {
    await lookup(movieProvider, signal);
    await upsertLookup(database, key, LOOKUP_LIFETIME_SEC);
  } catch (error) {
    logger.warn({ err: error }, "remote lookup failed");
    if (signal.aborted) await upsertLookup(database, OUTAGE_KEY, OUTAGE_LIFETIME_SEC);
  }
}

async function saveFoundMovies(context: ServerContext, movies: RemoteMovie[]): Promise<void> {
  if (movies.length === 0) return;
  const movieIds = await saveRemoteMovies(context.database, movies);
  await enqueueJob(context.jobQueue, context.database, syncFoundMoviesJob, { movieIds });
}

/** Saves TMDB's matches for the first page of a search. A stored match can be the wrong film. */
export async function fetchSearchedMovies(
  context: ServerContext,
  { query, cursor }: SearchQuery,
): Promise<void> {
  const searchText = normalizeSearchText(query);
  if (!searchText || cursor) return;
  await runLookup(context, `movies:${searchText}`, async (movieProvider, signal) =>
    saveFoundMovies(context, await movieProvider.searchMovies({ title: query }, signal)),
  );
}

export async function fetchSearchedFilmmakers(
  context: ServerContext,
  { query, cursor }: SearchQuery,
): Promise<void> {
  const searchText = normalizeSearchText(query);
  if (!searchText || cursor) return;
  await runLookup(context, `filmmakers:${searchText}`, async (movieProvider, signal) => {
    const filmmakers = await movieProvider.searchFilmmakers(query, signal);
    await runCatalogTransaction(context.database, (transaction) =>
      saveFilmmakers(transaction, filmmakers),
    );
  });
}

export function fetchFilmography(context: ServerContext, filmmakerId: string): Promise<void> {
  return runLookup(context, `filmography:${filmmakerId}`, async (movieProvider, signal) => {
    const tmdbId = await findFilmmakerTmdbId(context.database, filmmakerId);
    if (!tmdbId) return;

    const entries = await movieProvider.listFilmography(tmdbId, signal);
    const movies = entries.map(({ movie }) => movie);
    const credits = entries.map(({ movie, role }) => ({ movieTmdbId: movie.tmdbId, role }));
    await saveFoundMovies(context, movies);
    await runCatalogTransaction(context.database, (transaction) =>
      insertFilmmakerCredits(transaction, filmmakerId, credits),
    );
  });
}

/** Saves and returns TMDB's matches, or none when TMDB is not configured. Rejects when it fails. */
export async function findRemoteMovies(
  { database, movieProvider }: ServerContext,
  search: { imdbId: string } | { title: string; year?: number },
): Promise<MovieSummary[]> {
  if (!movieProvider) return [];
  const movies =
    "imdbId" in search
      ? await movieProvider.findByImdbId(search.imdbId)
      : await movieProvider.searchMovies(search);
  return listMovieSummaries(database, await saveRemoteMovies(database, movies));
}
