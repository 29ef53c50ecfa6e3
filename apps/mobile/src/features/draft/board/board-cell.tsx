import type { DraftPick } from "@draftinee/contract/draft";
import { radius } from "@draftinee/design-tokens";
import { router } from "expo-router";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { MoviePoster } from "@/features/movies/movie-poster";
import { useColors } from "@/shared/theme/theme";
import { POSTER_HEIGHT_RATIO } from "@/shared/ui/poster";
import { Text } from "@/shared/ui/text";
import { Touchable } from "@/shared/ui/touchable";

import { t } from "../translator";

type Props = { overall: number; pick: DraftPick | undefined; isCurrent: boolean; width: number };

/** Memoized, so that a pick re-renders two of the board's cells. */
export const BoardCell = memo(function BoardCell({
  overall,
  pick,
  isCurrent,
  width,
}: Props): ReactNode {
  const colors = useColors();
  if (pick) {
    return (
      <Touchable
        aria-label={t(pick.auto ? "board_auto_pick" : "board_pick", {
          overall,
          title: pick.movie.title,
        })}
        onPress={() => router.navigate(`/movies/${pick.movieId}`)}
      >
        <MoviePoster movie={pick.movie} width={width}>
          <Text
            allowFontScaling={false}
            color="onAction"
            style={[styles.number, styles.numberOnPoster]}
            variant="figureSmall"
          >
            {pick.auto ? t("cell_auto", { overall }) : overall}
          </Text>
        </MoviePoster>
      </Touchable>
    );
  }
  const frame = {
    backgroundColor: colors.surface,
    borderColor: isCurrent ? colors.accent : colors.divider,
    borderWidth: isCurrent ? 2 : 1,
    height: width * POSTER_HEIGHT_RATIO,
    width,
  };
  return (
    <View style={[styles.emptyCell, frame]}>
      <Text
        allowFontScaling={false}
        color="textSecondary"
        style={styles.number}
        variant="figureSmall"
      >
        {overall}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  emptyCell: { borderRadius: radius.poster },
  number: {
    fontSize: 10,
    left: 0,
    paddingHorizontal: 5,
    paddingVertical: 2,
    position: "absolute",
    top: 0,
  },
  numberOnPoster: {
    backgroundColor: "rgba(0, 0, 0, 0.45)",
    borderBottomRightRadius: radius.poster,
  },
});
