import { z } from "zod";

import type { MovieProvider, RemoteMovie } from "#shared/ports/movie-sources";
import { splitIntoBatches } from "#shared/split-into-batches";

import { createJsonClient } from "./json-client";
import { httpUrlSchema } from "./optional-environment";
import {
  filmographySchema,
  findResultSchema,
  movieDetailsSchema,
  moviePageSchema,
  personPageSchema,
} from "./tmdb-schemas";

/** TMDB refuses a later page, whatever `total_pages` says. */
const MAX_PAGE_NUMBER = 500;
const PAGES_PER_BATCH = 5;
const DAY_MS = 86_400_000;

export const tmdbConfigSchema = z.object({
  TMDB_API_TOKEN: z.string(),
  TMDB_API_URL: httpUrlSchema.default("https://api.themoviedb.org/3"),
  TMDB_REQUESTS_PER_SECOND: z.coerce.number().int().min(1).default(30),
});

/** Returns the last date of the first half of the range, and the first date of the second. */
function bisectDateRange(startDate: string, endDate: string): [string, string] {
  const formatDate = (time: number): string => new Date(time).toISOString().slice(0, 10);
  const middleTime = (Date.parse(startDate) + Date.parse(endDate)) / 2;
  return [formatDate(middleTime), formatDate(middleTime + DAY_MS)];
}

export function createTmdbProvider(config: z.infer<typeof tmdbConfigSchema>): MovieProvider {
  const fetchJson = createJsonClient(config.TMDB_REQUESTS_PER_SECOND);
  const headers = { authorization: `Bearer ${config.TMDB_API_TOKEN}` };

  async function fetchResource<Result>(
    schema: z.ZodType<Result>,
    path: string,
    parameters: Record<string, string>,
    signal?: AbortSignal,
  ): Promise<Result> {
    const url = `${config.TMDB_API_URL}${path}?${new URLSearchParams(parameters).toString()}`;
    return schema.parse(await fetchJson(url, { headers, signal }));
  }

  async function* listReleases(startDate: string, endDate: string): AsyncGenerator<RemoteMovie[]> {
    // With a `region`, TMDB would replace each release date with that country's.
    const fetchPage = (pageNumber: number): Promise<z.infer<typeof moviePageSchema>> =>
      fetchResource(moviePageSchema, "/discover/movie", {
        "primary_release_date.gte": startDate,
        "primary_release_date.lte": endDate,
        page: String(pageNumber),
      });

    const firstPage = await fetchPage(1);
    if (firstPage.total_pages > MAX_PAGE_NUMBER && startDate < endDate) {
      const [firstHalfEnd, secondHalfStart] = bisectDateRange(startDate, endDate);
      yield* listReleases(startDate, firstHalfEnd);
      yield* listReleases(secondHalfStart, endDate);
      return;
    }

    yield firstPage.results;
    const pageCount = Math.min(firstPage.total_pages, MAX_PAGE_NUMBER);
    const pageNumbers = Array.from({ length: pageCount - 1 }, (_, index) => index + 2);
    for (const batch of splitIntoBatches(pageNumbers, PAGES_PER_BATCH)) {
      const pages = await Promise.all(batch.map(fetchPage));
      yield pages.flatMap((page) => page.results);
    }
  }

  return {
    listReleases,
    findMovie: (tmdbId) =>
      fetchResource(movieDetailsSchema.optional(), `/movie/${tmdbId}`, {
        append_to_response: "credits",
      }),
    async findByImdbId(imdbId) {
      const path = `/find/${encodeURIComponent(imdbId)}`;
      const result = await fetchResource(findResultSchema, path, { external_source: "imdb_id" });
      return result.movie_results.map((movie) => ({ ...movie, imdbId }));
    },
    async searchMovies({ title, year }, signal) {
      const parameters = { query: title, ...(year && { primary_release_year: String(year) }) };
      return (await fetchResource(moviePageSchema, "/search/movie", parameters, signal)).results;
    },
    async searchFilmmakers(query, signal) {
      return (await fetchResource(personPageSchema, "/search/person", { query }, signal)).results;
    },
    async listFilmography(filmmakerTmdbId, signal) {
      const path = `/person/${filmmakerTmdbId}/movie_credits`;
      return (await fetchResource(filmographySchema.optional(), path, {}, signal)) ?? [];
    },
  };
}
