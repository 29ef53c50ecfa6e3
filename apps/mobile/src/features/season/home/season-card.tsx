import type { League, LeagueMember } from "@draftinee/contract/leagues";
import type { LeagueHome } from "@draftinee/contract/season";
import { space } from "@draftinee/design-tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { PointsChange } from "@/features/leagues/points-change";
import { getShortName } from "@/features/leagues/short-name";
import { formatOrdinal, formatScore, joinDetails } from "@/shared/i18n/format";
import { useCurrentUser } from "@/shared/session/use-current-user";
import { Card } from "@/shared/ui/card";
import { Text } from "@/shared/ui/text";

import { t } from "../translator";
import { SeasonChart } from "./season-chart";

function describeGap(league: League, ownTeam: LeagueMember, opponent: LeagueMember): string {
  const gap = ownTeam.points - opponent.points;
  const values = {
    name: getShortName(league, opponent, ownTeam.userId),
    points: formatScore(Math.abs(gap)),
  };
  if (gap === 0) return t("gap_none", values);
  return t(gap > 0 ? "gap_ahead" : "gap_behind", values);
}

/** The current user's standing in an active league. */
export function SeasonCard({ home }: { home: LeagueHome }): ReactNode {
  const { league, daysLeft, history } = home;
  const userId = useCurrentUser().id;
  const ownTeam = league.members.find((member) => member.userId === userId);
  const topOpponent = league.members.find((member) => member.userId !== userId && !member.isFormer);
  if (!ownTeam) return null;

  return (
    <Card>
      <View>
        <Text color="textSecondary" variant="label">
          {joinDetails(
            t("rank", { rank: formatOrdinal(ownTeam.rank), teamCount: league.teamCount }),
            daysLeft > 0 ? t("days_left", { count: daysLeft }) : t("ready_to_close"),
          )}
        </Text>
        <View style={styles.figures}>
          <Text maxFontSizeMultiplier={1.3} variant="figureHero">
            {formatScore(ownTeam.points)}
          </Text>
          <View style={styles.comparison}>
            <PointsChange
              change={ownTeam.dailyChange}
              formatPhrase={(change) => t("change_today", { change })}
              variant={ownTeam.dailyChange === 0 ? "caption" : "figure"}
            />
            {topOpponent && (
              <Text align="right" color="textSecondary" numberOfLines={2} variant="caption">
                {describeGap(league, ownTeam, topOpponent)}
              </Text>
            )}
          </View>
        </View>
      </View>
      {history.length > 1 ? (
        <SeasonChart home={home} />
      ) : (
        <Text color="textSecondary" variant="caption">
          {t("chart_pending")}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: "center", flexDirection: "row", gap: space[2] },
  comparison: { alignItems: "flex-end", flex: 1 },
});
