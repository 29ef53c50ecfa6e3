import type { Queryable, Transaction } from "#shared/database/connection";
import { executeStatement, queryRows } from "#shared/database/query";

export type ActiveLeague = { id: string; memberIds: string[] };

/** Lists each movie of an active league once. */
export async function listRosteredMovieIds(database: Queryable): Promise<string[]> {
  const rows = await queryRows<{ movieId: string }>(
    database,
    `select distinct movie_id
     from roster_entries entries join leagues on leagues.id = entries.league_id
     where leagues.state = 'active'`,
  );
  return rows.map((row) => row.movieId);
}

export function listActiveLeagues(database: Queryable): Promise<ActiveLeague[]> {
  return queryRows(
    database,
    `select leagues.id, array_agg(members.user_id) as member_ids
     from leagues join league_members members on members.league_id = leagues.id
     where leagues.state = 'active' and members.removed_at is null
     group by leagues.id order by leagues.id`,
  );
}

/**
 * Appends a row for each movie that has none today or whose scores have changed. A row from more
 * than a week ago belongs to an earlier season, so no change is measured against it.
 */
export async function appendScoreHistory(
  transaction: Transaction,
  movieIds: string[],
): Promise<void> {
  // Without the lock, the job and the operator's command could both record the same change.
  await executeStatement(transaction, "select pg_advisory_xact_lock(hashtext('score_history'))");
  await executeStatement(
    transaction,
    `insert into score_history (movie_id, scores, previous_scores, points, points_change)
     select live.id, live.scores, coalesce(latest.scores, live.scores), live.points,
       coalesce(live.points - latest.points, 0)
     from (
       select id, coalesce(aggregate, 0) as points,
         jsonb_build_object('lb', lb_score, 'imdb', imdb_score, 'tmdb', tmdb_score) as scores
       from movies where id = any($1)) live
     left join lateral (
       select scores, points, recorded_at from score_history
       where movie_id = live.id and recorded_at > now() - interval '7 days'
       order by recorded_at desc limit 1) latest on true
     where latest.scores is distinct from live.scores or latest.recorded_at < current_date`,
    [movieIds],
  );
}
