import type { Draft } from "@draftinee/contract/draft";
import type { League, LeagueMember } from "@draftinee/contract/leagues";
import { gutter, space } from "@draftinee/design-tokens";
import { getDraftSlot, getOverall, getRound } from "@draftinee/domain/draft";
import { sortByDraftSlot } from "@draftinee/domain/season";
import { useEffect, useRef, useState, type ComponentRef, type ReactNode } from "react";
import { FlatList, ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";

import { getShortName } from "@/features/leagues/short-name";
import { useCurrentUser } from "@/shared/session/use-current-user";
import { EmptyState } from "@/shared/ui/empty-state";
import { POSTER_HEIGHT_RATIO } from "@/shared/ui/poster";
import { ScrollContent } from "@/shared/ui/scroll-content";
import { Text } from "@/shared/ui/text";

import { PresenceDot } from "../presence";
import { t } from "../translator";
import { BoardCell } from "./board-cell";

const CELL_GAP = 10;
/** A wider board cuts its fifth column, which shows that it scrolls. */
const MAX_VISIBLE_COLUMNS = 4.25;
/** A narrower poster shows an initial in place of its title. */
const MIN_COLUMN_WIDTH = 72;

function listNumbers(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index + 1);
}

type HeadingProps = { league: League; member: LeagueMember; width: number };

function ColumnHeading({ league, member, width }: HeadingProps): ReactNode {
  const userId = useCurrentUser().id;
  return (
    <View style={[styles.heading, { width }]}>
      <Text
        color={member.userId === userId ? "accent" : "textPrimary"}
        maxFontSizeMultiplier={1.3}
        numberOfLines={1}
        style={styles.name}
        variant="captionStrong"
      >
        {getShortName(league, member, userId)}
      </Text>
      <PresenceDot member={member} />
    </View>
  );
}

/** Scrolls both ways under fixed team names, and follows the current pick until the user scrolls. */
function BoardGrid({ draft }: { draft: Draft }): ReactNode {
  const { league, picks, clock } = draft;
  const { teamCount } = league;
  const currentOverall = clock?.overall;
  const columnScroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const rowScroller = useRef<FlatList<number>>(null);

  const [hasUserScrolled, setHasUserScrolled] = useState(false);
  const boardWidth = useWindowDimensions().width - 2 * gutter;
  const columnWidth = Math.max(
    MIN_COLUMN_WIDTH,
    (boardWidth + CELL_GAP) / Math.min(teamCount, MAX_VISIBLE_COLUMNS),
  );
  const cellWidth = columnWidth - CELL_GAP;
  const rowHeight = cellWidth * POSTER_HEIGHT_RATIO + CELL_GAP;

  const firstRowIndex = Math.max(0, getRound(currentOverall ?? 1, teamCount) - 2);
  const firstColumnIndex = Math.max(0, getDraftSlot(currentOverall ?? 1, teamCount) - 3);
  useEffect(() => {
    if (hasUserScrolled) return;
    rowScroller.current?.scrollToOffset({ offset: firstRowIndex * rowHeight, animated: false });
    columnScroller.current?.scrollTo({ x: firstColumnIndex * columnWidth, animated: false });
  }, [hasUserScrolled, firstRowIndex, rowHeight, firstColumnIndex, columnWidth]);

  return (
    <ScrollView
      contentContainerStyle={styles.board}
      horizontal
      onScrollBeginDrag={() => setHasUserScrolled(true)}
      ref={columnScroller}
    >
      <View style={styles.row}>
        {sortByDraftSlot(league.members).map((member) => (
          <ColumnHeading key={member.userId} league={league} member={member} width={cellWidth} />
        ))}
      </View>
      <FlatList
        data={listNumbers(league.rounds)}
        getItemLayout={(_rounds, index) => ({
          index,
          length: rowHeight,
          offset: index * rowHeight,
        })}
        initialNumToRender={4}
        initialScrollIndex={firstRowIndex}
        keyExtractor={String}
        onScrollBeginDrag={() => setHasUserScrolled(true)}
        ref={rowScroller}
        renderItem={({ item: round }) => (
          <View style={styles.row}>
            {listNumbers(teamCount).map((draftSlot) => {
              const overall = getOverall(round, draftSlot, teamCount);
              return (
                <BoardCell
                  isCurrent={overall === currentOverall}
                  key={overall}
                  overall={overall}
                  pick={picks[overall - 1]}
                  width={cellWidth}
                />
              );
            })}
          </View>
        )}
        style={styles.rounds}
        windowSize={5}
      />
    </ScrollView>
  );
}

export function DraftBoard({ draft }: { draft: Draft }): ReactNode {
  if (draft.league.state !== "setup") return <BoardGrid draft={draft} />;
  return (
    <ScrollContent>
      <EmptyState
        illustration="seats"
        message={t("board_empty_message")}
        title={t("board_empty_title")}
      />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  board: { flexDirection: "column", paddingTop: space[1] },
  rounds: { flex: 1 },
  row: { flexDirection: "row", gap: CELL_GAP, paddingBottom: CELL_GAP, paddingHorizontal: gutter },
  heading: { alignItems: "center", flexDirection: "row", gap: space[1], justifyContent: "center" },
  name: { flexShrink: 1 },
});
