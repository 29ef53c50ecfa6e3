import type { Page, SearchQuery } from "@draftinee/contract/common";
import type { FollowableUser } from "@draftinee/contract/relationships";
import { normalizeSearchText } from "@draftinee/domain/search-text";
import { normalizeHandle } from "@draftinee/domain/users";

import { buildPrefixQuery } from "#features/movies/movie-search-queries";
import { buildBlockedSql, buildFollowingSql } from "#features/relationships/relationships-queries";
import { ACTIVE_MEMBER_CONDITION, USER_SUMMARY_COLUMNS } from "#features/users/users-queries";
import type { Queryable } from "#shared/database/connection";
import { queryRows } from "#shared/database/query";
import { createPage, decodeOffsetCursor } from "#shared/http/pagination";

// $1 is the viewer, $2 the offset and $3 the limit.
const IS_FOLLOWING_SQL = buildFollowingSql("$1", "users.id");
const VISIBLE_USERS_SQL = `
  select ${USER_SUMMARY_COLUMNS}, ${IS_FOLLOWING_SQL} as is_following from users
  where ${ACTIVE_MEMBER_CONDITION} and users.id <> $1 and not ${buildBlockedSql("$1", "users.id")}`;

/** Each branch reads an index; one ordering by `is_following` would sort the whole table. */
const NEWEST_FIRST_SQL = "order by created_at desc, id desc limit $2::bigint + $3";
const BROWSE_SQL = `
  (${VISIBLE_USERS_SQL} and ${IS_FOLLOWING_SQL} ${NEWEST_FIRST_SQL})
  union all
  (${VISIBLE_USERS_SQL} and not ${IS_FOLLOWING_SQL} ${NEWEST_FIRST_SQL})
  offset $2 limit $3`;

/** $4 is the query as a handle, and $5 as a prefix tsquery. */
const MATCH_SQL = `
  ${VISIBLE_USERS_SQL} and (handle = $4 or search_vector @@ to_tsquery('simple', $5))
  order by handle = $4 desc, is_following desc, handle
  offset $2 limit $3`;

/** An empty query lists followed members, then the newest. The viewer is never listed. */
export async function searchUsers(
  database: Queryable,
  viewerId: string,
  { query, cursor, limit }: SearchQuery,
): Promise<Page<FollowableUser>> {
  const handle = normalizeHandle(query);
  const searchText = normalizeSearchText(query);
  const prefixQuery = searchText ? buildPrefixQuery(searchText) : null;
  const offset = decodeOffsetCursor(cursor);
  const pageValues = [viewerId, offset, limit + 1];
  const rows: FollowableUser[] = handle
    ? await queryRows(database, MATCH_SQL, [...pageValues, handle, prefixQuery], { prepare: false })
    : await queryRows(database, BROWSE_SQL, pageValues, { prepare: false });
  return createPage(rows, limit, () => offset + limit);
}
