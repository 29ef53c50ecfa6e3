import type { DraftClock } from "@draftinee/contract/draft";
import type { League } from "@draftinee/contract/leagues";
import type { MovieSummary } from "@draftinee/contract/movies";
import { space } from "@draftinee/design-tokens";
import { getNextOverall, getRound } from "@draftinee/domain/draft";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { getShortName } from "@/features/leagues/short-name";
import { Avatar } from "@/features/users/avatar";
import { joinDetails } from "@/shared/i18n/format";
import { useCurrentUser } from "@/shared/session/use-current-user";
import { Card } from "@/shared/ui/card";
import { Switch } from "@/shared/ui/switch";
import { Text } from "@/shared/ui/text";

import { findMemberOfPick } from "../draft-selectors";
import { t } from "../translator";
import type { AutoPickSetting } from "../use-auto-pick";
import { Countdown, CountdownBar } from "./countdown";

type Props = { league: League; clock: DraftClock; isLive: boolean; autoPick: AutoPickSetting };

function describePick(league: League, overall: number): string {
  return t("round_and_pick", { round: getRound(overall, league.teamCount), overall });
}

function describeNextTurn(league: League, overall: number, userId: string): string {
  const draftSlot = league.members.find((member) => member.userId === userId)?.draftSlot;
  const nextOverall = draftSlot ? getNextOverall(overall, draftSlot, league) : null;
  if (nextOverall === null) return t("no_picks_left");
  if (nextOverall === overall) return describePick(league, overall);
  const count = nextOverall - overall;
  return t(count === 1 ? "you_pick_next" : "you_pick_in", { count });
}

export function OwnTurnCard(props: Props & { timeoutMovie: MovieSummary | undefined }): ReactNode {
  const { league, clock, isLive, autoPick, timeoutMovie } = props;
  return (
    <Card isHighlighted style={styles.ownTurnCard}>
      <View style={styles.row}>
        <View style={styles.text}>
          <Text color="accent" variant="label">
            {describePick(league, clock.overall)}
          </Text>
          <Text style={styles.ownTurnTitle} variant="display">
            {t("own_turn")}
          </Text>
        </View>
        <Countdown clock={clock} isLive={isLive} variant="figureHero" />
      </View>
      <CountdownBar clock={clock} pickTimerSec={league.pickTimerSec} />
      <View style={styles.row}>
        <Text color="textSecondary" numberOfLines={2} style={styles.text} variant="caption">
          {t("if_time_runs_out")}
          <Text variant="captionStrong">{timeoutMovie?.title ?? t("top_rated")}</Text>
        </Text>
        <Text aria-hidden color="textSecondary" variant="caption">
          {t("auto_pick")}
        </Text>
        <Switch {...autoPick} label={t("auto_pick")} />
      </View>
    </Card>
  );
}

export function CompactClockCard({ league, clock, isLive, autoPick }: Props): ReactNode {
  const userId = useCurrentUser().id;
  const member = findMemberOfPick(league, clock.overall);
  if (!member) return null;

  const isOwnTurn = member.userId === userId;
  return (
    <Card isHighlighted={isOwnTurn} style={styles.row}>
      {!isOwnTurn && <Avatar user={member.user} />}
      <View style={styles.text}>
        <Text maxFontSizeMultiplier={1.3} numberOfLines={2} variant="heading">
          {t(isOwnTurn ? "own_turn" : "other_turn", { name: getShortName(league, member, userId) })}
        </Text>
        <Text color="textSecondary" maxFontSizeMultiplier={1.3} variant="caption">
          {joinDetails(
            describeNextTurn(league, clock.overall, userId),
            autoPick.value && t("auto_pick_on"),
          )}
        </Text>
      </View>
      <Countdown clock={clock} isLive={isLive} variant="figureLarge" />
    </Card>
  );
}

const styles = StyleSheet.create({
  ownTurnCard: { gap: space[1], paddingBottom: space[1] },
  ownTurnTitle: { fontSize: 31 },
  row: { alignItems: "center", flexDirection: "row", gap: space[3] },
  text: { flex: 1 },
});
