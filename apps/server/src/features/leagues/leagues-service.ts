import type { PageQuery } from "@draftinee/contract/common";
import type { League, LeaguePage, LeagueRecord, LeagueSummary } from "@draftinee/contract/leagues";
import { rankTeams } from "@draftinee/domain/leagues";

import type { Queryable } from "#shared/database/connection";

import { listInvitees, listInvitesOfUser } from "./invite-queries";
import { requireLeague } from "./league-access";
import { listLeaguesOfMember } from "./leagues-queries";
import { listTeams, type Team } from "./team-queries";

export async function getLeague(
  database: Queryable,
  leagueId: string,
  userId: string,
): Promise<League> {
  const league = await requireLeague(database, leagueId, userId);
  const teams = await listTeams(database, [leagueId]);
  const invitees = league.state === "setup" ? await listInvitees(database, leagueId) : [];
  return { ...league, members: rankTeams(teams), invitees };
}

function summarizeLeague(league: LeagueRecord, teams: Team[], userId: string): LeagueSummary {
  const standings = rankTeams(teams.filter((team) => team.leagueId === league.id));
  const ownTeam = standings.find((team) => team.userId === userId);
  return {
    ...league,
    memberCount: standings.length,
    points: ownTeam?.points ?? 0,
    dailyChange: ownTeam?.dailyChange ?? 0,
    rank: ownTeam?.rank ?? standings.length,
  };
}

export async function listLeagues(
  database: Queryable,
  userId: string,
  pageQuery: PageQuery,
): Promise<LeaguePage> {
  const { items, nextCursor } = await listLeaguesOfMember(database, userId, pageQuery);
  const teams = await listTeams(
    database,
    items.map((league) => league.id),
  );
  return {
    items: items.map((league) => summarizeLeague(league, teams, userId)),
    nextCursor,
    invites: await listInvitesOfUser(database, userId),
  };
}
