import type { Page } from "@draftinee/contract/common";
import type { BaseFeedItem, ListFeedItem, ViewingFeedItem } from "@draftinee/contract/feed";

import { buildLikeStateSql } from "#features/activity/like-queries";
import { buildAuthorVisibleSql } from "#features/activity/visibility-queries";
import { buildMovieSummarySql } from "#features/movies/movies-queries";
import { buildUserSummarySql } from "#features/users/users-queries";
import type { Queryable } from "#shared/database/connection";
import { queryRows } from "#shared/database/query";
import { createPage } from "#shared/http/pagination";

const LIST_PREVIEW_SIZE = 6;

/** `position` counts the snapshot's items that earlier pages covered. */
export type FeedCursor = { snapshotId: string; position: number };

/** A `FeedItem` without its review or Thought. */
export type FeedRow =
  | ViewingFeedItem
  | ListFeedItem
  | (BaseFeedItem & { verb: "reviewed" })
  | (BaseFeedItem & { verb: "thought" });

const VIEWING_SQL = `
  select json_build_object(
    'rating', rating, 'rewatch', rewatch, 'watchedOn', watched_on,
    'movie', (select ${buildMovieSummarySql("movies")} from movies where id = viewing.movie_id))
  from (select movie_id, rating, rewatch, watched_on from journal_entries
        where items.verb = 'logged' and id = items.object_id
        union all
        select movie_id, rating, false, null from ratings
        where items.verb = 'rated' and id = items.object_id) viewing`;

const LIST_SQL = `
  select json_build_object(
    'title', lists.title,
    'itemCount', (select count(*) from list_items where list_id = lists.id),
    'previewMovies', array(
      select ${buildMovieSummarySql("movies")}
      from list_items join movies on movies.id = movie_id
      where list_id = lists.id order by sort_key, movie_id limit ${LIST_PREVIEW_SIZE}))
  where lists.id is not null`;

/** True for a rating that its author's review or log, at most a day older, already shows. */
const IS_DUPLICATE_RATING_SQL = `
  items.verb = 'rated' and exists (
    select from ratings, lateral (
      select 'reviewed' as verb, id as object_id from reviews
      where user_id = ratings.user_id and movie_id = ratings.movie_id
      union all
      select 'logged', id from journal_entries
      where user_id = ratings.user_id and movie_id = ratings.movie_id and rating = ratings.rating
    ) posts
    join feed_items post_items using (verb, object_id)
    where ratings.id = items.object_id
      and post_items.created_at > items.created_at - interval '1 day')`;

/** Blocks, suspensions and list visibility apply as of now, not as of the snapshot. */
export async function listSnapshotRows(
  database: Queryable,
  viewerId: string,
  { snapshotId, position }: FeedCursor,
  limit: number,
): Promise<Page<FeedRow>> {
  const rows = await queryRows<FeedRow & { position: number }>(
    database,
    `select ranked.position, ranked.heat,
       items.id, items.actor_id, items.verb, items.object_id, items.created_at,
       ${buildUserSummarySql("users")} as actor,
       ${buildLikeStateSql("items.verb", "items.object_id", "$1")},
       (${VIEWING_SQL}) as viewing, (${LIST_SQL}) as list
     from unnest((select item_ids from feed_snapshots where id = $2),
                 (select heats from feed_snapshots where id = $2))
       with ordinality as ranked (item_id, heat, position)
     join feed_items items on items.id = ranked.item_id
     join users on users.id = items.actor_id
     left join lists on items.verb = 'listed' and lists.id = items.object_id
     where ranked.position > $3 and ${buildAuthorVisibleSql("users", "$1")}
       and (items.verb <> 'listed' or lists.visibility = 'public')
       and not (${IS_DUPLICATE_RATING_SQL})
     order by ranked.position
     limit $4`,
    [viewerId, snapshotId, position, limit + 1],
  );
  return createPage(rows, limit, (row) => ({ snapshotId, position: row.position }));
}
