import type { MovieSummary } from "@draftinee/contract/movies";

import type { Queryable } from "#shared/database/connection";
import { queryRows } from "#shared/database/query";

import { MOVIE_SUMMARY_COLUMNS } from "./movies-queries";

export type RowRange = { offset: number; limit: number };

const RELEVANCE_ORDER = "vote_count desc, popularity desc, id";

const NUMBER_FORMS = new Map([
  ["2", ["ii", "two"]],
  ["3", ["iii", "three"]],
  ["4", ["iv", "four"]],
  ["5", ["v", "five"]],
  ["6", ["vi", "six"]],
]);

/** Converts normalized text to a tsquery that matches a prefix of each word. */
export function buildPrefixQuery(searchText: string): string {
  return searchText
    .split(" ")
    .map((word) => `'${word}':*`)
    .join(" & ");
}

/** Like `buildPrefixQuery`, but "godfather 2" also matches "The Godfather Part II". */
export function buildTitleQuery(searchText: string): string {
  return searchText
    .split(" ")
    .map((word) => `(${[buildPrefixQuery(word), ...(NUMBER_FORMS.get(word) ?? [])].join(" | ")})`)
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
  year?: number,
): Promise<MovieSummary[]> {
  const prefixMatch = "search_vector @@ to_tsquery('simple', $2) and search_title <> $1";
  const isEqualWithoutSpaces = "replace(search_title, ' ', '') = replace($1, ' ', '')";
  const hasWordsInOrder = "position(' ' || $1 in ' ' || search_title) > 0";
  const branches = [
    "search_title = $1",
    `is_popular and ${prefixMatch}`,
    `not is_popular and ${prefixMatch}`,
  ].map(
    (condition) =>
      `(select ${MOVIE_SUMMARY_COLUMNS} from movies
        where ${condition} and ($6::integer is null or year = $6)
        order by ${isEqualWithoutSpaces} desc, ${hasWordsInOrder} desc, ${RELEVANCE_ORDER}
        limit $3)`,
  );
  return queryRows(
    database,
    `${branches.join(" union all ")} offset $4 limit $5`,
    [searchText, buildTitleQuery(searchText), offset + limit, offset, limit, year],
    { prepare: false },
  );
}

/** Returns each text that differs from `text` by one swap of adjacent characters. */
function listTranspositions(text: string): string[] {
  const characters = Array.from(text);
  return characters.slice(1).map((next, index) =>
    characters
      .toSpliced(index + 1, 1)
      .toSpliced(index, 0, next)
      .join(""),
  );
}

/** Transpositions are matched separately, since "alein" shares too few trigrams with "alien". */
export function listSimilarTitles(
  database: Queryable,
  searchText: string,
  limit: number,
): Promise<MovieSummary[]> {
  return queryRows(
    database,
    `select ${MOVIE_SUMMARY_COLUMNS} from movies
     where is_popular and ($1 <% search_title or $1 % search_title or search_title = any($2))
     order by search_title = any($2) desc, word_similarity($1, search_title) desc, ${RELEVANCE_ORDER}
     limit $3`,
    [searchText, listTranspositions(searchText), limit],
    { prepare: false },
  );
}
