import type { Pool } from "@draftinee/contract/pools";
import { gutter, space } from "@draftinee/design-tokens";
import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, { LinearTransition } from "react-native-reanimated";

import { Section } from "@/shared/ui/section";
import { useRefreshControl } from "@/shared/ui/use-refresh-control";

import type { LeaderboardEntry } from "../pool-selectors";
import { t } from "../translator";
import { LeaderboardRow } from "./leaderboard-row";
import { PlayerSheet } from "./player-sheet";

const RANK_TRANSITION = LinearTransition.duration(600);
/** A viewer who is listed below this many rows also sees their own row at the top. */
const VISIBLE_ROW_COUNT = 8;

type Props = {
  pool: Pool;
  entries: LeaderboardEntry[];
  viewer: LeaderboardEntry;
  onRefresh: () => unknown;
};

export function Leaderboard({ pool, entries, viewer, onRefresh }: Props): ReactNode {
  const refreshControl = useRefreshControl(onRefresh);
  const [selectedUserId, setSelectedUserId] = useState<string>();
  const selectedEntry = entries.find((entry) => entry.userId === selectedUserId);

  function renderEntry(entry: LeaderboardEntry): ReactElement {
    return (
      <LeaderboardRow
        entry={entry}
        onPress={() => setSelectedUserId(entry.userId)}
        pool={pool}
        viewerId={viewer.userId}
      />
    );
  }

  const viewerHeader = (
    <>
      <Section title={t("own_rank")}>{renderEntry(viewer)}</Section>
      <Section title={t("player_count", { count: entries.length })} />
    </>
  );

  // Not a VirtualList: FlashList recycles its rows, so it cannot animate one to a new index.
  return (
    <>
      <Animated.FlatList
        contentContainerStyle={styles.content}
        data={entries}
        itemLayoutAnimation={RANK_TRANSITION}
        keyExtractor={(entry) => entry.userId}
        ListHeaderComponent={
          entries.indexOf(viewer) >= VISIBLE_ROW_COUNT ? viewerHeader : undefined
        }
        refreshControl={refreshControl}
        // Android would detach a row that moves in from outside the screen.
        removeClippedSubviews={false}
        renderItem={({ item }) => renderEntry(item)}
        windowSize={5}
      />
      {selectedEntry && (
        <PlayerSheet
          onDismiss={() => setSelectedUserId(undefined)}
          pool={pool}
          standing={selectedEntry}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: space[6], paddingHorizontal: gutter },
});
