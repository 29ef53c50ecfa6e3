import type { MovieOwner } from "@draftinee/contract/season";

import { TEAM_USER_SQL } from "#features/leagues/team-queries";
import type { Queryable } from "#shared/database/connection";
import { queryRows } from "#shared/database/query";

const MAX_LISTED_OWNERS = 20;

/** Lists who has the movie in each of the viewer's leagues, most recent draft first. */
export function listMovieOwners(
  database: Queryable,
  movieId: string,
  viewerId: string,
): Promise<MovieOwner[]> {
  return queryRows(
    database,
    `select leagues.id as league_id, leagues.name as league_name, ${TEAM_USER_SQL} as user
     from league_members viewer
     join leagues on leagues.id = viewer.league_id
     join roster_entries entries on entries.league_id = leagues.id and entries.movie_id = $1
     join league_members members
       on members.league_id = leagues.id and members.user_id = entries.user_id
     join users on users.id = members.user_id
     where viewer.user_id = $2 and viewer.removed_at is null
     order by leagues.draft_at desc limit $3`,
    [movieId, viewerId, MAX_LISTED_OWNERS],
  );
}
