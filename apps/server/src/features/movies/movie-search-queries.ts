import type { MovieSummary } from "@draftinee/contract/movies";

import type { Queryable } from "#shared/database/connection";
import { queryRows } from "#shared/database/query";

import { MOVIE_SUMMARY_COLUMNS } from "./movies-queries";

type RowRange = { offset: number; limit: number };

const RELEVANCE_ORDER = "vote_count desc, popularity desc, id";

/** Converts normalized text to a tsquery that matches a prefix of each word. */
export function buildPrefixQuery(searchText: string): string {
  return searchText
    .split(" ")
    .map((word) => `'${word}':*`)
    .join(" & ");
}

export function listPopularMovies(database: Queryable, range: RowRange): Promise<MovieSummary[]> {
  return queryRows(
    database,
    `select ${MOVIE_SUMMARY_COLUMNS} from movies order by popularity desc, id offset $1 limit $2`,
    [range.offset, range.limit],
  );
}

/** Lists exact titles, then popular matches, then the rest. A full page skips the later scans. */
export function listPrefixMatches(
  database: Queryable,
  searchText: string,
  { offset, limit }: RowRange,
): Promise<MovieSummary[]> {
  const prefixMatch = "search_vector @@ to_tsquery('simple', $2) and search_title <> $1";
  const hasWordsInOrder = "position(' ' || $1 in ' ' || search_title) > 0";
  const branches = [
    "search_title = $1",
    `is_popular and ${prefixMatch}`,
    `not is_popular and ${prefixMatch}`,
  ].map(
    (condition) =>
      `(select ${MOVIE_SUMMARY_COLUMNS} from movies
        where ${condition} order by ${hasWordsInOrder} desc, ${RELEVANCE_ORDER} limit $3)`,
  );
  return queryRows(
    database,
    `${branches.join(" union all ")} offset $4 limit $5`,
    [searchText, buildPrefixQuery(searchText), offset + limit, offset, limit],
    { prepare: false },
  );
}

export function listSimilarTitles(
  database: Queryable,
  searchText: string,
  limit: number,
): Promise<MovieSummary[]> {
  return queryRows(
    database,
    `select ${MOVIE_SUMMARY_COLUMNS} from movies
     where is_popular and ($1 <% search_title or $1 % search_title)
     order by word_similarity($1, search_title) desc, ${RELEVANCE_ORDER}
     limit $2`,
    [searchText, limit],
    { prepare: false },
  );
}
