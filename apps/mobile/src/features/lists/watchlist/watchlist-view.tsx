import { watchlistSortSchema, type WatchlistSort } from "@draftinee/contract/watchlist";
import { gutter, space } from "@draftinee/design-tokens";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ChipGroup } from "@/shared/ui/chip-group";
import { EmptyState } from "@/shared/ui/empty-state";
import { FloatingAddButton, floatingButtonListStyle } from "@/shared/ui/floating-add-button";
import { PagedList } from "@/shared/ui/paged-list";
import { Text } from "@/shared/ui/text";

import { t } from "../translator";
import { useWatchlist } from "./use-watchlist";
import { WatchlistRow } from "./watchlist-row";

export function WatchlistView(): ReactNode {
  const [sort, setSort] = useState<WatchlistSort>("added");
  const { query, totalCount } = useWatchlist(sort);
  const addAction = { label: t("add_films"), onPress: () => router.navigate("/watchlist/add") };
  return (
    <>
      {totalCount > 0 && (
        <View style={styles.toolbar}>
          <Text color="textSecondary" variant="label">
            {t("film_count", { count: totalCount })}
          </Text>
          <ChipGroup
            label={t("sort")}
            onChange={setSort}
            options={watchlistSortSchema.options.map((value) => ({
              value,
              label: t(`sort_${value}`),
            }))}
            value={sort}
          />
        </View>
      )}
      <PagedList
        contentContainerStyle={floatingButtonListStyle}
        // A new sort starts at the top.
        key={sort}
        keyExtractor={(item) => item.movieId}
        ListEmptyComponent={
          <EmptyState
            action={addAction}
            illustration="ticket"
            message={t("watchlist_empty_message")}
            title={t("watchlist_empty_title")}
          />
        }
        query={query}
        renderItem={({ item }) => <WatchlistRow item={item} />}
      />
      {totalCount > 0 && <FloatingAddButton {...addAction} />}
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    alignItems: "center",
    columnGap: space[2],
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    paddingHorizontal: gutter,
  },
});
