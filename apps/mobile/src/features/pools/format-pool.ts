import type { PoolCategory, PoolNominee, PoolPlayer } from "@draftinee/contract/pools";
import { splitNomineeName } from "@draftinee/domain/pool-text";

import { listWinners } from "./pool-selectors";
import { t } from "./translator";

/** "Mikey Madison" for "Mikey Madison – Anora". */
export function formatNominee(nominee: PoolNominee): string {
  return splitNomineeName(nominee.name)[0];
}

export function formatWinners(category: PoolCategory): string {
  return listWinners(category).map(formatNominee).join(" / ");
}

export function formatPlayer(player: PoolPlayer, viewerId: string): string {
  return player.userId === viewerId ? t("you") : player.user.displayName;
}

/** "You, Maya, Theo and 4 more". The viewer comes first. */
export function formatPlayers(players: PoolPlayer[], viewerId: string, maxCount: number): string {
  const names = [...players]
    .sort((first, second) => Number(second.userId === viewerId) - Number(first.userId === viewerId))
    .slice(0, maxCount)
    .map((player) => formatPlayer(player, viewerId))
    .join(", ");
  return players.length > maxCount
    ? t("more_names", { names, count: players.length - maxCount })
    : names;
}
