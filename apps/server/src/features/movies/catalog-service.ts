import type { Filmmaker } from "@draftinee/contract/movies";
import { computeAggregate, type SourceScores } from "@draftinee/domain/scores";
import { normalizeSearchText } from "@draftinee/domain/search-text";

import type { Database } from "#shared/database/connection";
import { runTransaction } from "#shared/database/transaction";

import {
  replaceCredits,
  upsertFilmmakers,
  upsertMovies,
  type CreditRow,
  type MovieFacts,
  type MovieRow,
} from "./catalog-queries";

export type CatalogMovie = MovieFacts & {
  originalTitle: string | null;
  scores: SourceScores;
  credits: Pick<Filmmaker, "name" | "role">[];
};

function buildMovieRow({ credits, originalTitle, scores, ...facts }: CatalogMovie): MovieRow {
  return {
    ...facts,
    ...scores,
    aggregate: computeAggregate(scores),
    directorNames: credits.filter(({ role }) => role === "director").map(({ name }) => name),
    searchTitle: normalizeSearchText(facts.title),
    searchOriginalTitle: normalizeSearchText(originalTitle ?? ""),
  };
}

function buildCreditRows(movie: CatalogMovie): CreditRow[] {
  return movie.credits.map((credit, position) => ({
    ...credit,
    position,
    movieTmdbId: movie.tmdbId,
    searchName: normalizeSearchText(credit.name),
  }));
}

/** Inserts or updates `movies`, whose TMDB ids must be distinct. Returns movie ids by TMDB id. */
export function saveCatalogMovies(
  database: Database,
  movies: CatalogMovie[],
): Promise<Map<number, string>> {
  const credits = movies.flatMap(buildCreditRows);
  return runTransaction(database, async (transaction) => {
    const movieIdsByTmdbId = await upsertMovies(transaction, movies.map(buildMovieRow));
    await upsertFilmmakers(transaction, credits);
    await replaceCredits(transaction, [...movieIdsByTmdbId.values()], credits);
    return movieIdsByTmdbId;
  });
}
