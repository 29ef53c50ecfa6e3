import type { League, LeagueMember } from "@draftinee/contract/leagues";
import { space } from "@draftinee/design-tokens";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { formatScore } from "@/shared/i18n/format";
import { useCurrentUser } from "@/shared/session/use-current-user";
import { Card } from "@/shared/ui/card";
import { Illustration } from "@/shared/ui/illustration";
import { Text } from "@/shared/ui/text";

import { t } from "../translator";
import { Confetti } from "./confetti";

function describeResult(champion: LeagueMember, runnerUp: LeagueMember): string {
  const margin = champion.points - runnerUp.points;
  const values = { points: formatScore(champion.points), margin: formatScore(margin) };
  if (margin > 0) return t("champion_margin", values);
  // A former member ranks below the champion whatever their points.
  return t(runnerUp.isFormer ? "points" : "champion_tie", values);
}

export function ChampionCard({ league }: { league: League }): ReactNode {
  const isCurrentUser = useCurrentUser().id === league.championId;
  const [champion, runnerUp] = league.members;
  if (!champion || !runnerUp) return null;
  return (
    <Card isHighlighted style={styles.card}>
      <Confetti />
      <Illustration name="trophy" width={128} />
      <Text color="rating" variant="label">
        {t("champion")}
      </Text>
      <Text align="center" maxFontSizeMultiplier={1.4} role="heading" variant="display">
        {isCurrentUser ? t("champion_you") : champion.user.displayName}
      </Text>
      <Text align="center" color="textSecondary">
        {describeResult(champion, runnerUp)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", gap: space[1] },
});
