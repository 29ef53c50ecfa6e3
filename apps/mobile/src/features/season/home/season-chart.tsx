import type { LeagueHome } from "@draftinee/contract/season";
import { sortByDraftSlot } from "@draftinee/domain/season";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Circle, G, Polyline, Svg } from "react-native-svg";

import { formatMonthDay, formatScore } from "@/shared/i18n/format";
import { useCurrentUser } from "@/shared/session/use-current-user";
import { useColors } from "@/shared/theme/theme";
import { Text } from "@/shared/ui/text";

import { t } from "../translator";
import { computeChartLines } from "./chart-geometry";

const HEIGHT = 88;
const MARKER_RADIUS = 4;

/** Every team's total over the season, with the current user's line on top. */
export function SeasonChart({ home: { league, history } }: { home: LeagueHome }): ReactNode {
  const colors = useColors();
  const userId = useCurrentUser().id;
  const [width, setWidth] = useState(0);
  const [firstSample, lastSample] = [history[0], history.at(-1)];
  if (!firstSample || !lastSample) return null;

  const ownIndex = sortByDraftSlot(league.members).findIndex((member) => member.userId === userId);
  const lines = computeChartLines(history, width - 2 * MARKER_RADIUS, HEIGHT - 2 * MARKER_RADIUS);
  const ownLine = lines[ownIndex] ?? [];
  const [markerX, markerY] = ownLine.at(-1) ?? [];
  const firstDate = formatMonthDay(firstSample.date);
  const lastDate = formatMonthDay(lastSample.date);
  const label = t("chart_label", {
    firstDate,
    lastDate,
    first: formatScore(firstSample.points[ownIndex] ?? null),
    last: formatScore(lastSample.points[ownIndex] ?? null),
  });

  return (
    <View
      accessible
      aria-label={label}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      role="img"
    >
      <Svg height={HEIGHT} width="100%">
        <G
          fill="none"
          strokeLinecap="round"
          strokeLinejoin="round"
          transform={`translate(${MARKER_RADIUS} ${MARKER_RADIUS})`}
        >
          {lines.map((line, index) => (
            <Polyline key={index} points={line.join(" ")} stroke={colors.outline} />
          ))}
          <Polyline points={ownLine.join(" ")} stroke={colors.accent} strokeWidth={2.5} />
          <Circle cx={markerX} cy={markerY} fill={colors.accent} r={MARKER_RADIUS} />
        </G>
      </Svg>
      <View style={styles.axis}>
        <Text color="textSecondary" variant="caption">
          {firstDate}
        </Text>
        <Text color="textSecondary" variant="caption">
          {lastDate}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { flexDirection: "row", justifyContent: "space-between" },
});
