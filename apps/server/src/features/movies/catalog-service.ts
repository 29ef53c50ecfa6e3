import { computeAggregate, type SourceScores } from "@draftinee/domain/scores";
import { normalizeSearchText } from "@draftinee/domain/search-text";

import type { Database, Transaction } from "#shared/database/connection";
import { runTransaction } from "#shared/database/transaction";
import type { RemoteMovie } from "#shared/ports/movie-sources";

import {
  listStoredDetails,
  lockCatalog,
  upsertMovies,
  type MovieFacts,
  type MovieRow,
  type StoredDetails,
} from "./catalog-queries";
import {
  assignFilmmakerTmdbIds,
  replaceCredits,
  upsertFilmmakersByName,
  upsertFilmmakersByTmdbId,
  type CatalogFilmmaker,
} from "./credit-queries";

/** A pick event holds the names and must fit in a NOTIFY payload. The credits list every director. */
const MAX_DIRECTOR_NAMES = 10;

export type CatalogMovie = MovieFacts & {
  originalTitle: string | null;
  scores: SourceScores;
  credits: CatalogFilmmaker[];
};

function buildMovieRow({ credits, originalTitle, scores, ...facts }: CatalogMovie): MovieRow {
  return {
    ...facts,
    ...scores,
    year: facts.year ?? (facts.releaseDate ? Number(facts.releaseDate.slice(0, 4)) : null),
    aggregate: computeAggregate(scores),
    directorNames: credits
      .filter(({ role }) => role === "director")
      .slice(0, MAX_DIRECTOR_NAMES)
      .map(({ name }) => name),
    searchTitle: normalizeSearchText(facts.title),
    searchOriginalTitle: normalizeSearchText(originalTitle ?? ""),
  };
}

/** Keeps the other sources' scores, and the stored details that `remote` omits. */
function mergeRemoteMovie({ score, ...remote }: RemoteMovie, stored?: StoredDetails): MovieRow {
  const row = buildMovieRow({
    imdbId: null,
    lbId: null,
    year: null,
    scoresNote: null,
    credits: [],
    runtimeMin: stored?.runtimeMin ?? null,
    genres: stored?.genres ?? [],
    ...remote,

    voteCount: Math.max(remote.voteCount, stored?.voteCount ?? 0),
    scores: { lb: stored?.lb ?? null, imdb: stored?.imdb ?? null, tmdb: score },
  });
  return stored && !remote.credits ? { ...row, directorNames: stored.directorNames } : row;
}

/** Catalog writes run one at a time, so that none deadlocks or merges into a stale row. */
export function runCatalogTransaction<Result>(
  database: Database,
  body: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return runTransaction(database, async (transaction) => {
    await lockCatalog(transaction);
    return body(transaction);
  });
}

export async function saveFilmmakers(
  transaction: Transaction,
  filmmakers: CatalogFilmmaker[],
): Promise<void> {
  const rows = filmmakers.map((row) => ({ ...row, searchName: normalizeSearchText(row.name) }));
  await assignFilmmakerTmdbIds(transaction, rows);
  await upsertFilmmakersByTmdbId(transaction, rows);
  await upsertFilmmakersByName(transaction, rows);
}

/** A movie with no `credits` field keeps its stored credits. */
async function saveCredits(
  transaction: Transaction,
  movies: { tmdbId: number; credits?: CatalogFilmmaker[] }[],
): Promise<void> {
  const movieTmdbIds = movies.filter(({ credits }) => credits).map(({ tmdbId }) => tmdbId);
  if (movieTmdbIds.length === 0) return;

  const rows = movies.flatMap(({ tmdbId, credits = [] }) =>
    credits.map((credit, position) => ({ ...credit, position, movieTmdbId: tmdbId })),
  );
  await saveFilmmakers(transaction, rows);
  await replaceCredits(transaction, movieTmdbIds, rows);
}

/** Inserts or updates `movies`, whose TMDB ids must be distinct. Returns movie ids by TMDB id. */
export function saveCatalogMovies(
  database: Database,
  movies: CatalogMovie[],
): Promise<Map<number, string>> {
  return runCatalogTransaction(database, async (transaction) => {
    const movieIdsByTmdbId = await upsertMovies(transaction, movies.map(buildMovieRow));
    await saveCredits(transaction, movies);
    return movieIdsByTmdbId;
  });
}

/** Inserts or updates movies from the provider, which can repeat one. Returns their ids. */
export function saveRemoteMovies(database: Database, movies: RemoteMovie[]): Promise<string[]> {
  const moviesByTmdbId = new Map(movies.map((movie) => [movie.tmdbId, movie]));
  const distinctMovies = [...moviesByTmdbId.values()];
  return runCatalogTransaction(database, async (transaction) => {
    const stored = await listStoredDetails(transaction, [...moviesByTmdbId.keys()]);
    const rows = distinctMovies.map((movie) => mergeRemoteMovie(movie, stored.get(movie.tmdbId)));
    const movieIdsByTmdbId = await upsertMovies(transaction, rows);
    await saveCredits(transaction, distinctMovies);
    return [...movieIdsByTmdbId.values()];
  });
}
