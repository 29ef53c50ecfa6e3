import type { LeagueState } from "@draftinee/contract/leagues";

export type HomeTab = "lobby" | "standings" | "rosters" | "trades" | "chat";

/** The first tab is the default one. */
export function listHomeTabs(state: LeagueState): [HomeTab, ...HomeTab[]] {
  const hasSeasonStarted = state === "active" || state === "complete";
  return hasSeasonStarted ? ["standings", "rosters", "trades", "chat"] : ["lobby", "chat"];
}
