import type { Page, SearchQuery } from "@draftinee/contract/common";
import type { FilmmakerDetail, FilmmakerResult } from "@draftinee/contract/filmmakers";
import { normalizeSearchText } from "@draftinee/domain/search-text";

import { fetchFilmography, fetchSearchedFilmmakers } from "#features/movies/remote-lookup-service";
import type { ServerContext } from "#shared/context";
import { NotFoundError } from "#shared/http/errors";
import { createPage, decodeOffsetCursor } from "#shared/http/pagination";

import {
  findFilmmaker,
  listFilmography,
  listMatchingFilmmakers,
  listPopularDirectors,
} from "./filmmaker-queries";

/** An empty query lists popular directors. */
export async function searchFilmmakers(
  context: ServerContext,
  searchQuery: SearchQuery,
): Promise<Page<FilmmakerResult>> {
  const { query, cursor, limit } = searchQuery;
  const searchText = normalizeSearchText(query);
  const offset = decodeOffsetCursor(cursor);
  await fetchSearchedFilmmakers(context, searchQuery);
  const rows = searchText
    ? await listMatchingFilmmakers(context.database, searchText, offset, limit + 1)
    : await listPopularDirectors(context.database, offset, limit + 1);
  return createPage(rows, limit, () => offset + limit);
}

export async function getFilmmakerDetail(
  context: ServerContext,
  filmmakerId: string,
  viewerId: string,
): Promise<FilmmakerDetail> {
  await fetchFilmography(context, filmmakerId);
  const filmmaker = await findFilmmaker(context.database, filmmakerId);
  if (!filmmaker) throw new NotFoundError("Filmmaker not found");
  return {
    ...filmmaker,
    filmography: await listFilmography(context.database, filmmakerId, viewerId),
  };
}
