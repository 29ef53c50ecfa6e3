import type { Draft } from "@draftinee/contract/draft";
import { gutter, radius, space } from "@draftinee/design-tokens";
import { getRound } from "@draftinee/domain/draft";
import { getPickCount } from "@draftinee/domain/leagues";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { getShortName } from "@/features/leagues/short-name";
import { useCurrentUser } from "@/shared/session/use-current-user";
import { useColors } from "@/shared/theme/theme";
import { Text } from "@/shared/ui/text";

import { findMemberOfPick } from "../draft-selectors";
import { PresenceDot } from "../presence";
import { t } from "../translator";

const PREVIOUS_PICK_COUNT = 2;
const UPCOMING_PICK_COUNT = 6;

type Props = { draft: Draft; currentOverall: number };

function describePick({ draft, currentOverall }: Props, overall: number): string {
  if (overall === currentOverall) return t("picking");
  if (overall === currentOverall + 1) return t("up_next");
  return (
    draft.picks[overall - 1]?.movie.title ??
    t("round", { round: getRound(overall, draft.league.teamCount) })
  );
}

function PickTile({ overall, ...props }: Props & { overall: number }): ReactNode {
  const colors = useColors();
  const userId = useCurrentUser().id;
  const member = findMemberOfPick(props.draft.league, overall);
  if (!member) return null;

  const isCurrent = overall === props.currentOverall;
  return (
    <View
      accessible
      style={[styles.tile, { backgroundColor: isCurrent ? colors.surfaceRaised : colors.surface }]}
    >
      <View style={styles.heading}>
        <Text variant="captionStrong">{overall}</Text>
        <Text color="textSecondary" numberOfLines={1} style={styles.name} variant="caption">
          {getShortName(props.draft.league, member, userId)}
        </Text>
        <PresenceDot member={member} />
      </View>
      <Text color={isCurrent ? "accent" : "textPrimary"} numberOfLines={1} variant="captionStrong">
        {describePick(props, overall)}
      </Text>
    </View>
  );
}

/** The latest picks, the current one and the next few. */
export function PickStrip(props: Props): ReactNode {
  const firstOverall = Math.max(1, props.currentOverall - PREVIOUS_PICK_COUNT);
  const lastOverall = Math.min(
    getPickCount(props.draft.league),
    props.currentOverall + UPCOMING_PICK_COUNT,
  );
  const overalls = Array.from(
    { length: lastOverall - firstOverall + 1 },
    (_, index) => firstOverall + index,
  );
  return (
    <ScrollView
      contentContainerStyle={styles.content}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
    >
      {overalls.map((overall) => (
        <PickTile {...props} key={overall} overall={overall} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  content: {
    gap: space[2],
    paddingBottom: space[3],
    paddingHorizontal: gutter,
    paddingTop: space[1],
  },
  tile: { borderRadius: radius.input, paddingHorizontal: 10, paddingVertical: space[2], width: 96 },
  heading: { alignItems: "center", flexDirection: "row", gap: space[1] },
  name: { flexShrink: 1 },
});
