import type { LeaguePage, LeagueSummary } from "@draftinee/contract/leagues";

import { buildPage } from "./common";
import { buildLeague } from "./leagues";

export function buildLeagueSummary(overrides: Partial<LeagueSummary> = {}): LeagueSummary {
  const { members, invitees: _invitees, ...record } = buildLeague();
  const standing = { memberCount: members.length, points: 0, dailyChange: 0, rank: 1 };
  return { ...record, ...standing, ...overrides };
}

export function buildLeaguePage(overridesList: Partial<LeagueSummary>[]): LeaguePage {
  return { ...buildPage(overridesList.map(buildLeagueSummary)), invites: [] };
}
