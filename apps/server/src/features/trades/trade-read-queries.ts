import type { Page, PageQuery } from "@draftinee/contract/common";
import type { Trade } from "@draftinee/contract/trades";
import { VETO_PERIOD_HOURS } from "@draftinee/domain/trades";

import { LEAGUE_MOVIE_SQL } from "#features/leagues/roster-queries";
import type { Queryable } from "#shared/database/connection";
import { queryOptionalRow, queryRow, queryRows } from "#shared/database/query";
import { createPage, decodeTimeCursor } from "#shared/http/pagination";

const VETO_DEADLINE = `trades.resolved_at + interval '${VETO_PERIOD_HOURS} hours'`;
const IS_VETOABLE = `
  trades.state = 'accepted' and leagues.state = 'active' and ${VETO_DEADLINE} > clock_timestamp()`;

/** An offer is private to its two managers until it is accepted. $2 is the viewer's id. */
const IS_VISIBLE = "(trades.state in ('accepted', 'vetoed') or $2 in (from_id, to_id))";

function buildMoviesSql(movieIdsColumn: string): string {
  return `(
    select json_agg(${LEAGUE_MOVIE_SQL} order by array_position(${movieIdsColumn}, movies.id))
    from movies where movies.id = any(${movieIdsColumn}))`;
}

const SELECT_TRADES = `
  select trades.id, trades.league_id, from_id, to_id, trades.state, trades.created_at, resolved_at,
    give_movie_ids as give, ${buildMoviesSql("give_movie_ids")} as give_movies,
    get_movie_ids as get, ${buildMoviesSql("get_movie_ids")} as get_movies,
    case when ${IS_VETOABLE} then ${VETO_DEADLINE} end as veto_deadline_at
  from trades join leagues on leagues.id = trades.league_id`;

export function getTrade(database: Queryable, tradeId: string): Promise<Trade> {
  return queryRow(database, `${SELECT_TRADES} where trades.id = $1`, [tradeId]);
}

export function findVisibleTrade(
  database: Queryable,
  tradeId: string,
  userId: string,
): Promise<Trade | undefined> {
  return queryOptionalRow(
    database,
    `${SELECT_TRADES} join league_members members using (league_id)
     where trades.id = $1 and members.user_id = $2 and members.removed_at is null and ${IS_VISIBLE}`,
    [tradeId, userId],
  );
}

/** Returns the most recently accepted trade that moved one of `movieIds` and can be vetoed. */
export function findLatestVetoableTrade(
  database: Queryable,
  leagueId: string,
  movieIds: string[],
): Promise<Trade | undefined> {
  return queryOptionalRow(
    database,
    `${SELECT_TRADES}
     where league_id = $1 and ${IS_VETOABLE} and (give_movie_ids || get_movie_ids) && $2
     order by resolved_at desc limit 1`,
    [leagueId, movieIds],
  );
}

export function listOpenOffers(
  database: Queryable,
  leagueId: string,
  userId: string,
): Promise<Trade[]> {
  return queryRows(
    database,
    `${SELECT_TRADES} where league_id = $1 and trades.state = 'pending' and ${IS_VISIBLE}
     order by trades.created_at desc`,
    [leagueId, userId],
  );
}

export async function listResolvedTrades(
  database: Queryable,
  leagueId: string,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Trade>> {
  const rows = await queryRows<Trade>(
    database,
    `${SELECT_TRADES}
     where league_id = $1 and trades.state <> 'pending' and ${IS_VISIBLE}
       and (resolved_at, trades.id) < ($3, $4)
     order by resolved_at desc, trades.id desc limit $5`,
    [leagueId, userId, ...decodeTimeCursor(cursor), limit + 1],
  );
  return createPage(rows, limit, (row) => [row.resolvedAt, row.id]);
}

export function listTradesOfUser(database: Queryable, userId: string): Promise<Trade[]> {
  return queryRows(
    database,
    `${SELECT_TRADES} join league_members members using (league_id)
     where members.user_id = $1 and $1 in (from_id, to_id) order by trades.created_at`,
    [userId],
  );
}
