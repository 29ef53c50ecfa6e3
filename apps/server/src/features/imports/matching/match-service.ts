import { saveRemoteMovies } from "#features/movies/catalog-service";
import type { ServerContext } from "#shared/context";
import type { MovieProvider, RemoteMovie } from "#shared/ports/movie-sources";

import type { ParsedRow } from "../parsing/parsed-row";
import { identifyFilm } from "./film-key";
import { findMatches, type Film } from "./match-queries";

const MAX_SEARCH_RESULT_COUNT = 5;

export type MatchedRow = ParsedRow & { movieId?: string };

export function needsMovie(row: ParsedRow): boolean {
  return !row.skipReason && row.kind !== "list";
}

async function fetchRemoteMovies(provider: MovieProvider, film: Film): Promise<RemoteMovie[]> {
  const { tmdbId, imdbId, title, year } = film;
  if (tmdbId) {
    const movie = await provider.findMovie(tmdbId);
    return movie ? [movie] : [];
  }
  if (imdbId) return (await provider.findByImdbId(imdbId)).map((movie) => ({ ...movie, imdbId }));

  const movies = await provider.searchMovies({ title, year });
  const namesakes = movies.filter(
    (movie) => identifyFilm({ title: movie.title, year }).filmKey === film.filmKey,
  );
  if (namesakes.length > 0) return namesakes;

  // TMDB can list the film under an adjacent year, which makes it a candidate.
  const otherYearMovies = year ? await provider.searchMovies({ title }) : [];
  return [movies, otherYearMovies].flatMap((results) => results.slice(0, MAX_SEARCH_RESULT_COUNT));
}

/** Adds TMDB's results for `films` to the catalog. A film whose lookup fails stays unmatched. */
async function extendCatalog(
  { database, logger }: ServerContext,
  provider: MovieProvider,
  films: Film[],
): Promise<void> {
  const lookups = await Promise.allSettled(films.map((film) => fetchRemoteMovies(provider, film)));
  const failure = lookups.find((lookup) => lookup.status === "rejected");
  if (failure) logger.warn({ err: failure.reason }, "import lookup failed");

  const movies = lookups.flatMap((lookup) => (lookup.status === "fulfilled" ? lookup.value : []));
  if (movies.length > 0) await saveRemoteMovies(database, movies);
}

/** Sets `movieId` on each row whose film is in the catalog or, where configured, on TMDB. */
export async function matchRows(
  context: ServerContext,
  userId: string,
  rows: ParsedRow[],
): Promise<MatchedRow[]> {
  const { database, movieProvider } = context;
  const filmsByKey = new Map<string, Film>();
  const filmKeys = rows.map((row) => {
    if (!needsMovie(row)) return undefined;
    const { title, year, catalogId, tmdbId, imdbId, sourceKey } = row;
    const film = { title, year, catalogId, tmdbId, imdbId, sourceKey, ...identifyFilm(row) };
    filmsByKey.set(film.filmKey, film);
    return film.filmKey;
  });

  const films = [...filmsByKey.values()];
  let movieIds = await findMatches(database, userId, films);
  const unmatchedFilms = films.filter((film) => !movieIds.get(film.filmKey));
  if (movieProvider && unmatchedFilms.length > 0) {
    await extendCatalog(context, movieProvider, unmatchedFilms);
    movieIds = await findMatches(database, userId, films);
  }
  return rows.map((row, index) => ({ movieId: movieIds.get(filmKeys[index] ?? ""), ...row }));
}
