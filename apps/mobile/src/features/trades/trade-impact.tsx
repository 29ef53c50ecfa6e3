import type { League } from "@draftinee/contract/leagues";
import type { Trade } from "@draftinee/contract/trades";
import { space } from "@draftinee/design-tokens";
import { sumPoints } from "@draftinee/domain/scores";
import { computePointsChange } from "@draftinee/domain/trades";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { PointsChange } from "@/features/leagues/points-change";
import { formatScore } from "@/shared/i18n/format";
import { useCurrentUser } from "@/shared/session/use-current-user";
import { Text } from "@/shared/ui/text";

import { t } from "./translator";

type Props = {
  league: League;
  trade: Pick<Trade, "fromId" | "toId" | "giveMovies" | "getMovies" | "state">;
};

function SideImpact({ league, trade, managerId }: Props & { managerId: string }): ReactNode {
  const isCurrentUser = useCurrentUser().id === managerId;
  const manager = league.members.find((member) => member.userId === managerId);
  if (!manager) return null;

  const senderChange = computePointsChange(trade.giveMovies, trade.getMovies);
  const change = managerId === trade.fromId ? senderChange : -senderChange;
  return (
    <View accessible style={styles.side}>
      <Text
        color={isCurrentUser ? "accent" : "textPrimary"}
        numberOfLines={1}
        variant="captionStrong"
      >
        {isCurrentUser ? t("you") : manager.user.displayName}
      </Text>
      <PointsChange change={change} variant="figure" />
      {trade.state === "pending" && (
        <Text color="textSecondary" variant="figureSmall">
          {t("new_total", {
            before: formatScore(manager.points),
            after: formatScore(sumPoints([manager.points, change])),
          })}
        </Text>
      )}
    </View>
  );
}

/** Both managers' change in points, the current user's first. */
export function TradeImpact({ league, trade }: Props): ReactNode {
  const { fromId, toId } = trade;
  const managerIds = useCurrentUser().id === toId ? [toId, fromId] : [fromId, toId];
  return (
    <View style={styles.sides}>
      {managerIds.map((managerId) => (
        <SideImpact key={managerId} league={league} managerId={managerId} trade={trade} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sides: { flexDirection: "row", gap: space[3] },
  side: { flex: 1 },
});
