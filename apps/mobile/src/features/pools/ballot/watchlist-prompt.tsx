import type { Pool } from "@draftinee/contract/pools";
import { minTouchSize, space } from "@draftinee/design-tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useWatchlistEdits } from "@/features/lists/edits/use-watchlist-edits";
import { useRuntime } from "@/shared/runtime/runtime";
import { Button } from "@/shared/ui/button";
import { Text } from "@/shared/ui/text";

import { updateCachedPool } from "../pool-cache";
import { t } from "../translator";

export function WatchlistPrompt({ pool }: { pool: Pool }): ReactNode {
  const { store } = useRuntime();
  const { addMovies } = useWatchlistEdits();
  const watchedCount = pool.movies.filter((movie) => movie.isWatched).length;
  const addableMovies = pool.movies.filter((movie) => !movie.isWatched && !movie.isOnWatchlist);

  function addUnwatchedMovies(): void {
    addMovies(addableMovies);
    // The outbox may send the edits much later, so the ballot shows them now.
    updateCachedPool(store, pool.id, ({ movies }) => {
      for (const movie of movies.filter(({ isWatched }) => !isWatched)) movie.isOnWatchlist = true;
    });
  }

  if (pool.movies.length === 0) return null;
  return (
    <View style={styles.row}>
      <Text color="textSecondary" style={styles.text} variant="caption">
        {t("seen_count", { watchedCount, movieCount: pool.movies.length })}
      </Text>
      {addableMovies.length > 0 && (
        <Button
          isCompact
          label={t("add_unseen", { count: addableMovies.length })}
          onPress={addUnwatchedMovies}
          variant="secondary"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: "center",
    flexDirection: "row",
    flexWrap: "wrap",
    gap: space[2],
    minHeight: minTouchSize,
  },
  text: { flex: 1, minWidth: 96 },
});
