import type { Filmmaker } from "@draftinee/contract/movies";

export type RemoteFilmmaker = Omit<Filmmaker, "id"> & { tmdbId: number };

/** A row of a list omits the optional fields. A score with too few votes is null. */
export type RemoteMovie = {
  tmdbId: number;
  title: string;
  originalTitle: string | null;
  releaseDate: string | null;
  synopsis: string | null;
  posterUrl: string | null;
  popularity: number;
  score: number | null;
  voteCount: number;
  imdbId?: string | null;
  runtimeMin?: number | null;
  genres?: string[];
  credits?: RemoteFilmmaker[];
};

export type FilmographyEntry = { movie: RemoteMovie; role: Filmmaker["role"] };

/** A request with a `signal` has a user waiting for it, and goes before background requests. */
export interface MovieProvider {
  /** Resolves with undefined when the movie was deleted or merged into another. */
  findMovie(tmdbId: number): Promise<RemoteMovie | undefined>;
  findByImdbId(imdbId: string): Promise<RemoteMovie[]>;
  searchMovies(
    search: { title: string; year?: number },
    signal?: AbortSignal,
  ): Promise<RemoteMovie[]>;
  searchFilmmakers(name: string, signal?: AbortSignal): Promise<RemoteFilmmaker[]>;
  listFilmography(filmmakerTmdbId: number, signal?: AbortSignal): Promise<FilmographyEntry[]>;
  /** Yields batches of the movies whose primary release is from `startDate` through `endDate`. */
  listReleases(startDate: string, endDate: string): AsyncIterable<RemoteMovie[]>;
}

export interface ImdbProvider {
  /** Resolves only after reading the whole dataset. An id with no reliable score is absent. */
  fetchScores(imdbIds: ReadonlySet<string>): Promise<Map<string, number>>;
}

export interface LetterboxdProvider {
  /** Resolves with undefined when Letterboxd does not list the movie. */
  findFilm(tmdbId: number): Promise<{ score: number | null } | undefined>;
}

/** Each source is present only when it is configured. */
export type MovieSources = {
  movieProvider?: MovieProvider;
  imdbProvider?: ImdbProvider;
  letterboxdProvider?: LetterboxdProvider;
};
