import { analyzeCatalog } from "@draftinee/server/features/movies/catalog-queries";
import {
  saveCatalogMovies,
  type CatalogMovie,
} from "@draftinee/server/features/movies/catalog-service";
import type { Database } from "@draftinee/server/shared/database/connection";
import { addDays, formatISO } from "date-fns";

import sampleFilms from "./sample-films.json" with { type: "json" };
import { UPCOMING_FILMS } from "./upcoming-films";

/** Far above TMDB's real ids. */
const FIRST_SAMPLE_TMDB_ID = 2_000_000_000;
const DAYS_BETWEEN_UPCOMING_FILMS = 7;

type SampleFilm = [
  title: string,
  releaseDate: string,
  runtimeMin: number | null,
  genres: string[],
  directorNames: string[],
  synopsis: string,
  lb?: number,
  imdb?: number,
  tmdb?: number,
];

function listUpcomingFilms(): SampleFilm[] {
  return UPCOMING_FILMS.map(([title, directorName, genre, synopsis], index) => {
    const releaseDate = addDays(new Date(), (index + 1) * DAYS_BETWEEN_UPCOMING_FILMS);
    return [
      title,
      formatISO(releaseDate, { representation: "date" }),
      null,
      [genre],
      [directorName],
      synopsis,
    ];
  });
}

function buildCatalogMovie(film: SampleFilm, index: number): CatalogMovie {
  const [
    title,
    releaseDate,
    runtimeMin,
    genres,
    directorNames,
    synopsis,
    lb = null,
    imdb = null,
    tmdb = null,
  ] = film;
  return {
    tmdbId: FIRST_SAMPLE_TMDB_ID + index,
    imdbId: null,
    lbId: null,
    title,
    originalTitle: null,
    year: Number(releaseDate.slice(0, 4)),
    releaseDate,
    runtimeMin,
    synopsis,
    posterUrl: null,
    genres,
    popularity: 500 - index,
    voteCount: 0,
    scores: { lb, imdb, tmdb },
    scoresNote: lb === null ? "An invented sample film." : "Sample values, not real ratings.",
    credits: directorNames.map((name) => ({ name, role: "director" })),
  };
}

/** Returns a function that finds a sample movie's id by its title. */
export async function seedCatalog(database: Database): Promise<(title: string) => string> {
  const movies = [...(sampleFilms as SampleFilm[]), ...listUpcomingFilms()].map(buildCatalogMovie);
  const movieIdsByTmdbId = await saveCatalogMovies(database, movies);
  await analyzeCatalog(database);

  return (title) => {
    const movie = movies.find((candidate) => candidate.title === title);
    const movieId = movie && movieIdsByTmdbId.get(movie.tmdbId);
    if (!movieId) throw new Error(`title "${title}" is not in the sample catalog`);
    return movieId;
  };
}
