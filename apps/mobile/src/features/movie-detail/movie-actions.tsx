import type { MovieSummary } from "@draftinee/contract/movies";
import { space } from "@draftinee/design-tokens";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { ViewerState } from "@/features/journal/edits/apply-edits";
import { LogButton } from "@/features/journal/logging/log-button";
import { RateAction } from "@/features/journal/logging/rate-action";
import { AddToListAction } from "@/features/lists/adding/add-to-list-action";
import { WatchlistAction } from "@/features/lists/watchlist/watchlist-action";
import type { Edit } from "@/shared/outbox/edit";
import { RoundAction } from "@/shared/ui/round-action";

import { t } from "./translator";

type Props = {
  movie: MovieSummary;
  viewerState: ViewerState;
  isOnWatchlist: boolean | undefined;
  edits: Edit[];
};

export function MovieActions({ movie, viewerState, isOnWatchlist, edits }: Props): ReactNode {
  return (
    <>
      <LogButton movie={movie} viewerState={viewerState} />
      <View style={styles.row}>
        <RateAction movie={movie} viewerState={viewerState} />
        <RoundAction
          icon="edit"
          label={t("review")}
          onPress={() => router.navigate(`/reviews/new?movieId=${movie.id}`)}
        />
        <WatchlistAction edits={edits} isOnWatchlist={isOnWatchlist} movie={movie} />
        <AddToListAction movie={movie} />
        <RoundAction
          icon="thought"
          label={t("thought")}
          onPress={() => router.navigate(`/thoughts/new?subjectType=movie&subjectId=${movie.id}`)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: space[1], justifyContent: "space-around" },
});
