import type { Pool, PoolCategory, PoolPlayer } from "@draftinee/contract/pools";
import { radius, space } from "@draftinee/design-tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { joinDetails } from "@/shared/i18n/format";
import { useColors } from "@/shared/theme/theme";
import { Card } from "@/shared/ui/card";
import { Icon } from "@/shared/ui/icon";
import { Text } from "@/shared/ui/text";

import { formatNominee, formatWinners } from "../format-pool";
import { NomineePoster } from "../nominee-poster";
import {
  findPick,
  getCeremonyProgress,
  listAnnouncedCategories,
  listPickers,
  listWinners,
} from "../pool-selectors";
import { t } from "../translator";

const POSTER_WIDTH = 64;
/** The card does not scroll, so its text grows less than the list's. */
const MAX_FONT_SCALE = 1.3;
const MAX_DISPLAY_TITLE_LENGTH = 14;

type Props = { pool: Pool; viewer: PoolPlayer };

function LatestWinner({ pool, viewer, category }: Props & { category: PoolCategory }): ReactNode {
  const winners = listWinners(category);
  const title = formatWinners(category);
  const pick = findPick(category, viewer);
  const isCorrect = pick !== undefined && winners.includes(pick);
  const missText = pick ? t("you_picked", { nominee: formatNominee(pick) }) : t("you_skipped");
  const counts = {
    pickerCount: winners.flatMap((winner) => listPickers(pool, winner)).length,
    playerCount: pool.players.length,
  };
  return (
    <>
      <Text
        color="textSecondary"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        numberOfLines={1}
        variant="caption"
      >
        {joinDetails(winners.length > 1 && t("tie"), category.name)}
      </Text>
      <Text
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        numberOfLines={2}
        variant={title.length > MAX_DISPLAY_TITLE_LENGTH ? "title" : "display"}
      >
        {title}
      </Text>
      <View style={styles.line}>
        {isCorrect && <Icon color="success" name="check" size={16} />}
        <Text
          color="textSecondary"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          numberOfLines={2}
          style={styles.fill}
          variant="caption"
        >
          <Text
            color={isCorrect ? "success" : "textSecondary"}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            variant="caption"
          >
            {isCorrect ? t("called_it", { points: category.points }) : missText}
          </Text>
          {t(isCorrect ? "also_called" : "others_called", counts)}
        </Text>
      </View>
    </>
  );
}

export function CeremonyCard({ pool, viewer, isLive }: Props & { isLive: boolean }): ReactNode {
  const colors = useColors();
  const [category] = listAnnouncedCategories(pool);
  const winner = category && listWinners(category)[0];
  const statusColor = isLive ? "accent" : "rating";
  return (
    <Card aria-live="polite" style={styles.card}>
      {winner && <NomineePoster nominee={winner} pool={pool} width={POSTER_WIDTH} />}
      <View style={styles.fill}>
        <View style={[styles.line, styles.status]}>
          <View style={[styles.dot, { backgroundColor: colors[statusColor] }]} />
          <Text
            color={statusColor}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.fill}
            variant="label"
          >
            {isLive
              ? joinDetails(t("live"), t("announced_count", getCeremonyProgress(pool)))
              : t("reconnecting")}
          </Text>
        </View>
        {category ? (
          <LatestWinner category={category} pool={pool} viewer={viewer} />
        ) : (
          <>
            <Text maxFontSizeMultiplier={MAX_FONT_SCALE} variant="display">
              {t("waiting_title")}
            </Text>
            <Text color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE} variant="caption">
              {t(viewer.userId === pool.hostId ? "waiting_host" : "waiting_player")}
            </Text>
          </>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", flexDirection: "row", gap: space[3] },
  fill: { flex: 1 },
  line: { alignItems: "center", flexDirection: "row", gap: space[1] },
  status: { paddingBottom: space[1] },
  dot: { borderRadius: radius.pill, height: 7, width: 7 },
});
