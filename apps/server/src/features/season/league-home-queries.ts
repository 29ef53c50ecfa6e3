import type { LeagueHome, StandingsSample } from "@draftinee/contract/season";

import type { Queryable } from "#shared/database/connection";
import { queryRow } from "#shared/database/query";

/** More samples than this would not be visible on a phone's chart. */
const MAX_SAMPLE_COUNT = 60;

type SeasonTimeline = Pick<LeagueHome, "nextSeason"> & {
  /** The day of closing, or else today. */
  lastDate: string;
  /** Evenly spaced days before `lastDate`, starting with the day of the draft. */
  earlierSamples: StandingsSample[];
};

export function getSeasonTimeline(
  database: Queryable,
  leagueId: string,
  userId: string,
): Promise<SeasonTimeline> {
  return queryRow(
    database,
    `with season as (
       select coalesce(closed_at::date, current_date) as last_date, next_league_id
       from leagues where id = $1),
     days as (
       select recorded_on, points, ntile($3) over (order by recorded_on) as bucket
       from standings_history
       where league_id = $1 and recorded_on < (select last_date from season)),
     samples as (
       select distinct on (bucket) recorded_on as date, points
       from days order by bucket, recorded_on)
     select last_date,
       (select coalesce(json_agg(samples order by date), '[]') from samples) as earlier_samples,
       case when next_league_id is not null then json_build_object(
         'leagueId', next_league_id,
         'isJoined', exists (
           select from league_members
           where league_id = next_league_id and user_id = $2 and removed_at is null))
       end as next_season
     from season`,
    [leagueId, userId, MAX_SAMPLE_COUNT],
  );
}
