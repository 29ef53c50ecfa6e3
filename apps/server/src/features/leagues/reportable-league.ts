import type { ReportableContent } from "#shared/feature";

import { publishMembershipChange } from "./league-events";
import { findLeagueOfMember, lockLeague, updateLeagueSetup } from "./leagues-queries";

const REPLACEMENT_NAME = "Untitled league";

/** A league's only user text is its name, so removal renames it and the season continues. */
export const reportableLeague: ReportableContent = {
  targetType: "league",
  async find(database, leagueId, reporterId) {
    const league = await findLeagueOfMember(database, leagueId, reporterId);
    return league && { authorId: league.commissionerId, text: league.name };
  },
  async remove(transaction, leagueId) {
    const league = await lockLeague(transaction, leagueId);
    if (!league) return;
    const renamedLeague = { ...league, name: REPLACEMENT_NAME };
    await updateLeagueSetup(transaction, leagueId, renamedLeague);
    await publishMembershipChange(transaction, renamedLeague);
  },
};
