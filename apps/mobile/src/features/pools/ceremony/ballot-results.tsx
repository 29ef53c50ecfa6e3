import type { Pool, PoolCategory, PoolNominee, PoolPlayer } from "@draftinee/contract/pools";
import { isAnnounced } from "@draftinee/domain/pool-scoring";
import type { ReactNode } from "react";

import { joinDetails } from "@/shared/i18n/format";
import { ListRow } from "@/shared/ui/list-row";
import { Text } from "@/shared/ui/text";

import { formatNominee, formatWinners } from "../format-pool";
import { NomineePoster } from "../nominee-poster";
import { findPick } from "../pool-selectors";
import { t } from "../translator";

type Outcome = "pending" | "won" | "missed";

const TEXT_STYLES_BY_OUTCOME = {
  pending: { color: "textSecondary", variant: "figureSmall" },
  won: { color: "success", variant: "figure" },
  missed: { color: "error", variant: "caption" },
} as const;

function getOutcome(category: PoolCategory, pick: PoolNominee | undefined): Outcome {
  if (!isAnnounced(category)) return "pending";
  return pick && category.winnerIds.includes(pick.id) ? "won" : "missed";
}

/** One row for each category: the player's pick, and what it earned. */
export function BallotResults({ pool, player }: { pool: Pool; player: PoolPlayer }): ReactNode {
  return pool.categories.map((category) => {
    const pick = findPick(category, player);
    const outcome = getOutcome(category, pick);
    return (
      <ListRow
        key={category.id}
        leading={pick && <NomineePoster nominee={pick} pool={pool} />}
        subtitle={joinDetails(
          category.name,
          outcome === "missed" && t("won_by", { winners: formatWinners(category) }),
        )}
        title={pick ? formatNominee(pick) : t("no_pick")}
        titleColor={pick ? "textPrimary" : "textSecondary"}
        trailing={
          pick && (
            <Text {...TEXT_STYLES_BY_OUTCOME[outcome]}>
              {t(`outcome_${outcome}`, { count: category.points })}
            </Text>
          )
        }
      />
    );
  });
}
