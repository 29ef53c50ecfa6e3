import type { ServerContext } from "#shared/context";

import { runCatalogTransaction, saveRemoteMovies } from "./catalog-service";
import {
  claimDueMovies,
  claimDueReleaseYear,
  insertReleaseYears,
  scheduleMovies,
  scheduleReleaseYear,
} from "./catalog-sync-queries";
import { refreshFromLetterboxd, refreshFromTmdb } from "./score-refresh-service";

const MAX_MOVIES_PER_SYNC = 1000;

/** Saves the releases of one due year. Their details follow from `syncDueMovies`. */
export async function syncDueReleaseYear({
  database,
  movieProvider,
}: ServerContext): Promise<void> {
  if (!movieProvider) return;
  await insertReleaseYears(database);
  const year = await claimDueReleaseYear(database);
  if (year === undefined) return;

  for await (const movies of movieProvider.listReleases(`${year}-01-01`, `${year}-12-31`)) {
    await saveRemoteMovies(database, movies);
  }
  await scheduleReleaseYear(database, year);
}

/** Fetches the details, credits and scores of due movies, among `movieIds` when it is given. */
export async function syncDueMovies(context: ServerContext, movieIds?: string[]): Promise<void> {
  const { database, movieProvider } = context;
  if (!movieProvider) return;

  const movies = await claimDueMovies(database, MAX_MOVIES_PER_SYNC, movieIds);
  const [answeredMovieIds] = await Promise.all([
    refreshFromTmdb(context, movies),
    refreshFromLetterboxd(context, movies),
  ]);
  await runCatalogTransaction(database, (transaction) =>
    scheduleMovies(transaction, answeredMovieIds),
  );
}
