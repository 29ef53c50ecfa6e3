import { idSchema, type Page, type PageQuery } from "@draftinee/contract/common";
import {
  shareSlugSchema,
  type List,
  type ListSummary,
  type MovieMemberships,
} from "@draftinee/contract/lists";
import { canRemoveListItem } from "@draftinee/domain/lists";
import { z } from "zod";

import type { Queryable } from "#shared/database/connection";
import { NotFoundError } from "#shared/http/errors";
import { createPage, decodeCursor, decodeTimeCursor } from "#shared/http/pagination";

import { listCollaborators } from "./collaborator-queries";
import { LIST_NOT_FOUND_MESSAGE } from "./list-access";
import { countWatchedItems, listItems, listItemsOfMovie } from "./list-item-queries";
import { findVisibleList, listEditableSummaries, listPublicSummaries } from "./lists-queries";

const itemCursorSchema = z.tuple([z.number(), idSchema, z.int32().min(0)]);

/** `viewerId` is null for a visitor of the share page. */
export async function findList(
  database: Queryable,
  idOrSlug: string,
  viewerId: string | null,
  { cursor, limit }: PageQuery,
): Promise<List | undefined> {
  const isSlug = shareSlugSchema.safeParse(idOrSlug).success;
  const reference = isSlug ? { shareSlug: idOrSlug } : { id: idOrSlug };
  const list = await findVisibleList(database, viewerId, reference);
  if (!list) return undefined;

  const cursorKey = cursor ? decodeCursor(cursor, itemCursorSchema) : undefined;
  const rows = await listItems(database, list.id, viewerId, limit + 1, cursorKey);
  return {
    ...list,
    ...createPage(rows, limit, (item) => [item.sortKey, item.movieId, item.position]),
    nextSortKey: rows[limit]?.sortKey ?? null,
    watchedCount: await countWatchedItems(database, list.id, viewerId),
    collaborators: list.canEdit ? await listCollaborators(database, list.id, viewerId) : [],
  };
}

export async function getList(
  database: Queryable,
  idOrSlug: string,
  viewerId: string,
  query: PageQuery,
): Promise<List> {
  const list = await findList(database, idOrSlug, viewerId, query);
  if (!list) throw new NotFoundError(LIST_NOT_FOUND_MESSAGE);
  return list;
}

function createSummaryPage(rows: ListSummary[], limit: number): Page<ListSummary> {
  return createPage(rows, limit, (list) => [list.createdAt, list.id]);
}

export async function listOwnLists(
  database: Queryable,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<ListSummary>> {
  const rows = await listEditableSummaries(database, userId, decodeTimeCursor(cursor), limit + 1);
  return createSummaryPage(rows, limit);
}

export async function listMemberLists(
  database: Queryable,
  ownerId: string,
  viewerId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<ListSummary>> {
  const cursorKey = decodeTimeCursor(cursor);
  const rows = await listPublicSummaries(database, viewerId, ownerId, cursorKey, limit + 1);
  return createSummaryPage(rows, limit);
}

export async function getMovieMemberships(
  database: Queryable,
  movieId: string,
  userId: string,
): Promise<MovieMemberships> {
  const rows = await listItemsOfMovie(database, userId, movieId);
  return {
    memberships: rows.map(({ listId, ownerId, addedBy }) => ({
      listId,
      canRemove: canRemoveListItem(userId, { ownerId }, { addedBy }),
    })),
  };
}
