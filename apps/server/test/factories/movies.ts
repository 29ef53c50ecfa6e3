import { saveCatalogMovies } from "#features/movies/catalog-service";

/** End-to-end workers share one database, so each has its own range of ids. */
let lastTmdbId = 9_000_000 + 100_000 * Number(process.env.TEST_WORKER_INDEX ?? 0);

/** `aggregate` is a shorthand for the single TMDB score that produces it. */
function buildMovie({ aggregate = 70, releaseDate = "2000-06-01", ...overrides }) {
  const tmdbId = ++lastTmdbId;
  return {
    tmdbId,
    imdbId: null,
    lbId: null,
    title: `Movie ${tmdbId}`,
    originalTitle: null,
    year: releaseDate ? Number(releaseDate.slice(0, 4)) : null,
    releaseDate,
    runtimeMin: 120,
    synopsis: null,
    posterUrl: null,
    genres: [],
    popularity: 10,
    voteCount: 1000,
    scoresNote: null,
    scores: { lb: null, imdb: null, tmdb: aggregate === null ? null : aggregate / 10 },
    credits: [],
    ...overrides,
  };
}

export async function createMovies(server, overridesList) {
  const movies = overridesList.map(buildMovie);
  const movieIdsByTmdbId = await saveCatalogMovies(server.database, movies);
  return movies.map((movie) => ({ ...movie, id: movieIdsByTmdbId.get(movie.tmdbId) }));
}

export async function createMovie(server, overrides = {}) {
  const [movie] = await createMovies(server, [overrides]);
  return movie;
}
