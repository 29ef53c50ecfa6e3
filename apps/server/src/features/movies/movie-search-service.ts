import type { Page, SearchQuery } from "@draftinee/contract/common";
import type { MovieSummary } from "@draftinee/contract/movies";
import { normalizeSearchText } from "@draftinee/domain/search-text";

import type { Database } from "#shared/database/connection";
import { createPage, decodeOffsetCursor } from "#shared/http/pagination";

import {
  listPopularMovies,
  listPrefixMatches,
  listSimilarTitles,
  type RowRange,
} from "./movie-search-queries";

/** A final number that is in no matching title, as in "dune 1984", is the release year. */
async function listTitleMatches(
  database: Database,
  searchText: string,
  range: RowRange,
): Promise<MovieSummary[]> {
  const rows = await listPrefixMatches(database, searchText, range);
  const [, title, year] = /^(.+) (\d{4})$/.exec(searchText) ?? [];
  if (rows.length > 0 || !title) return rows;
  return listPrefixMatches(database, title, range, Number(year));
}

/** Matches word prefixes, or misspellings when none match. An empty query lists by popularity. */
export async function searchMovies(
  database: Database,
  { query, cursor, limit }: SearchQuery,
): Promise<Page<MovieSummary>> {
  const searchText = normalizeSearchText(query);
  const range = { offset: decodeOffsetCursor(cursor), limit: limit + 1 };
  const rows = searchText
    ? await listTitleMatches(database, searchText, range)
    : await listPopularMovies(database, range);

  if (searchText && rows.length === 0 && range.offset === 0) {
    return { items: await listSimilarTitles(database, searchText, limit), nextCursor: null };
  }
  return createPage(rows, limit, () => range.offset + limit);
}
