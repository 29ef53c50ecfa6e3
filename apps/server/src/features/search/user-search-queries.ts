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

/**
 * Lists the exact handle, then members whom `viewerId` follows, then the rest, newest first.
 * An empty query matches everyone. The viewer and blocked members are omitted.
 */
export async function searchUsers(
  database: Queryable,
  viewerId: string,
  { query, cursor, limit }: SearchQuery,
): Promise<Page<FollowableUser>> {
  const searchText = normalizeSearchText(query);
  const offset = decodeOffsetCursor(cursor);
  const isFollowing = buildFollowingSql("$1", "users.id");
  const prefixMatch = "($2 = '' or search_vector @@ to_tsquery('simple', $3)) and handle <> $2";
  const branches = [
    "handle = $2",
    `${prefixMatch} and ${isFollowing}`,
    `${prefixMatch} and not ${isFollowing}`,
  ].map(
    (condition) =>
      `(select ${USER_SUMMARY_COLUMNS}, ${isFollowing} as is_following from users
        where ${condition} and ${ACTIVE_MEMBER_CONDITION}
          and users.id <> $1 and not ${buildBlockedSql("$1", "users.id")}
        order by created_at desc, id desc limit $4::bigint + $5)`,
  );
  const rows = await queryRows<FollowableUser>(
    database,
    `${branches.join(" union all ")} offset $4 limit $5`,
    [
      viewerId,
      normalizeHandle(query),
      searchText ? buildPrefixQuery(searchText) : null,
      offset,
      limit + 1,
    ],
    { prepare: false },
  );
  return createPage(rows, limit, () => offset + limit);
}
