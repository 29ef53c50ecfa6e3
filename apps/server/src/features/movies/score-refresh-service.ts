import { computeAggregate, type ScoreSource } from "@draftinee/domain/scores";
import type { Logger } from "pino";

import type { ServerContext } from "#shared/context";
import type { Database } from "#shared/database/connection";
import type { MovieProvider, RemoteMovie } from "#shared/ports/movie-sources";
import { splitIntoBatches } from "#shared/split-into-batches";

import { runCatalogTransaction, saveRemoteMovies } from "./catalog-service";
import {
  listImdbScores,
  listMovieIds,
  listScores,
  updateScores,
  updateTmdbId,
  type MovieIds,
} from "./score-refresh-queries";

const BATCH_SIZE = 100;

type ScoreUpdate = { movieId: string; score: number | null };

/** Yields each batch's results without the failures. Stops after a batch that failed entirely. */
async function* fetchInBatches<Result>(
  logger: Logger,
  movies: MovieIds[],
  fetchResult: (movie: MovieIds) => Promise<Result>,
): AsyncGenerator<Result[]> {
  for (const batch of splitIntoBatches(movies, BATCH_SIZE)) {
    const results: Result[] = [];
    const errors: unknown[] = [];
    for (const outcome of await Promise.allSettled(batch.map(fetchResult))) {
      if (outcome.status === "rejected") errors.push(outcome.reason);
      else results.push(outcome.value);
    }
    if (errors.length > 0) {
      logger.warn({ err: errors[0], movieCount: errors.length }, "score refresh failed");
    }
    if (errors.length === batch.length) return;
    yield results;
  }
}

function saveScores(
  database: Database,
  source: ScoreSource,
  updates: ScoreUpdate[],
): Promise<void> {
  const scoresByMovieId = new Map(updates.map(({ movieId, score }) => [movieId, score]));
  return runCatalogTransaction(database, async (transaction) => {
    const storedRows = await listScores(transaction, [...scoresByMovieId.keys()]);
    const rows = storedRows.map((storedRow) => {
      const row = { ...storedRow, [source]: scoresByMovieId.get(storedRow.id) };
      return { ...row, aggregate: computeAggregate(row) };
    });
    await updateScores(transaction, rows);
  });
}

/** TMDB names no successor of a deleted or merged id, but the IMDb id can lead to one. */
async function findMovieOrSuccessor(
  database: Database,
  movieProvider: MovieProvider,
  { id, tmdbId, imdbId }: MovieIds,
): Promise<RemoteMovie | undefined> {
  const movie = await movieProvider.findMovie(tmdbId);
  if (movie || !imdbId) return movie;

  const [successor] = await movieProvider.findByImdbId(imdbId);
  if (successor) {
    await runCatalogTransaction(database, (transaction) =>
      updateTmdbId(transaction, id, successor.tmdbId),
    );
  }
  return successor;
}

/** Updates the score, release date, details and credits. Returns the ids that TMDB answered for. */
export async function refreshFromTmdb(
  context: ServerContext,
  movies: MovieIds[],
): Promise<string[]> {
  const { database, logger, movieProvider } = context;
  if (!movieProvider) return [];

  const batches = fetchInBatches(logger.child({ source: "tmdb" }), movies, async (movie) => ({
    movieId: movie.id,
    remoteMovie: await findMovieOrSuccessor(database, movieProvider, movie),
  }));
  const answeredMovieIds: string[] = [];
  for await (const results of batches) {
    const remoteMovies = results.flatMap(({ remoteMovie }) => remoteMovie ?? []);
    await saveRemoteMovies(database, remoteMovies);
    answeredMovieIds.push(...results.map(({ movieId }) => movieId));
  }
  return answeredMovieIds;
}

export async function refreshFromLetterboxd(
  { database, letterboxdProvider, logger }: ServerContext,
  movies: MovieIds[],
): Promise<void> {
  if (!letterboxdProvider) return;

  const batches = fetchInBatches(logger.child({ source: "lb" }), movies, async (movie) => {
    const film = await letterboxdProvider.findFilm(movie.tmdbId);
    return film ? [{ movieId: movie.id, score: film.score }] : [];
  });
  for await (const updates of batches) await saveScores(database, "lb", updates.flat());
}

/** Updates `movieIds`, or the whole catalog when it is omitted, from one download. */
export async function refreshFromImdb(context: ServerContext, movieIds?: string[]): Promise<void> {
  const { database, imdbProvider } = context;
  if (!imdbProvider) return;
  const movies = await listImdbScores(database, movieIds);
  if (movies.length === 0) return;

  const scores = await imdbProvider.fetchScores(new Set(movies.map(({ imdbId }) => imdbId)));
  const updates = movies.flatMap(({ id, imdbId, imdbScore }) => {
    const score = scores.get(imdbId) ?? null;
    return score === imdbScore ? [] : [{ movieId: id, score }];
  });
  for (const batch of splitIntoBatches(updates, BATCH_SIZE))
    await saveScores(database, "imdb", batch);
}

/** Updates the movies from every configured source. A source that fails keeps its old values. */
export async function refreshMovieScores(
  context: ServerContext,
  movieIds: string[],
): Promise<void> {
  const movies = await listMovieIds(context.database, movieIds);
  await Promise.all([refreshFromTmdb(context, movies), refreshFromLetterboxd(context, movies)]);
  // Last, since TMDB supplies the IMDb ids.
  await refreshFromImdb(context, movieIds).catch((error: unknown) => {
    context.logger.warn({ err: error, source: "imdb" }, "score refresh failed");
  });
}
