import type { Draft } from "@draftinee/contract/draft";
import type { MovieSummary } from "@draftinee/contract/movies";
import { useState, type ReactNode } from "react";
import { Keyboard, useWindowDimensions } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { SegmentedControl } from "@/shared/ui/segmented-control";
import { Toolbar } from "@/shared/ui/toolbar";

import { DraftBoard } from "./board/draft-board";
import { DraftRoster } from "./board/draft-roster";
import { PickStrip } from "./board/pick-strip";
import { DraftStatusCard } from "./clock/draft-status-card";
import { DraftFooter } from "./draft-footer";
import { omitDraftedMovies } from "./draft-selectors";
import { AvailableMovies } from "./picking/available-movies";
import { QueueList } from "./picking/queue-list";
import { t } from "./translator";
import { useAutoPick } from "./use-auto-pick";
import { useDraftQueue } from "./use-draft-queue";

/** Below this height, in points at the default text size, the clock leaves the list more room. */
const MIN_FULL_LAYOUT_HEIGHT = 700;

type Tab = "available" | "queue" | "board" | "roster";

export function DraftRoom({ draft, isLive }: { draft: Draft; isLive: boolean }): ReactNode {
  const [tab, setTab] = useState<Tab>(
    draft.picks.length > 0 && !draft.clock ? "board" : "available",
  );
  const [pressedMovie, setPressedMovie] = useState<MovieSummary>();
  const queue = useDraftQueue(draft);
  const autoPick = useAutoPick(draft);
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const { height, fontScale } = useWindowDimensions();

  const isCompact =
    isKeyboardVisible || tab === "board" || height / fontScale < MIN_FULL_LAYOUT_HEIGHT;
  const [selectedMovie] = omitDraftedMovies(
    pressedMovie ? [pressedMovie, ...queue.movies] : queue.movies,
    draft.picks,
  );
  const [timeoutMovie] = omitDraftedMovies(
    [...queue.movies, ...draft.available.items],
    draft.picks,
  );
  const selection = draft.clock ? { movieId: selectedMovie?.id, onSelect: selectMovie } : undefined;
  const queueCount = queue.movies.length;
  const showAvailable = (): void => setTab("available");

  function selectMovie(movie: MovieSummary): void {
    setPressedMovie(movie);
    // The tabs and the Pick button give their space to search results while the keyboard is open.
    Keyboard.dismiss();
  }

  return (
    <>
      <Toolbar>
        <DraftStatusCard
          autoPick={autoPick}
          draft={draft}
          isCompact={isCompact}
          isLive={isLive}
          timeoutMovie={timeoutMovie}
        />
      </Toolbar>
      {draft.clock && !isCompact && (
        <PickStrip currentOverall={draft.clock.overall} draft={draft} />
      )}
      {!isKeyboardVisible && (
        <Toolbar>
          <SegmentedControl
            onChange={setTab}
            segments={[
              { value: "available", label: t("tab_available") },
              {
                value: "queue",
                label: t(queueCount ? "tab_queue_count" : "tab_queue", { count: queueCount }),
              },
              { value: "board", label: t("tab_board") },
              { value: "roster", label: t("tab_roster") },
            ]}
            value={tab}
          />
        </Toolbar>
      )}
      {tab === "available" && <AvailableMovies draft={draft} queue={queue} selection={selection} />}
      {tab === "queue" && (
        <QueueList
          autoPick={autoPick}
          draft={draft}
          onBrowse={showAvailable}
          queue={queue}
          selection={selection}
        />
      )}
      {tab === "board" && <DraftBoard draft={draft} />}
      {tab === "roster" && <DraftRoster draft={draft} onBrowse={showAvailable} />}
      {!isKeyboardVisible && (
        <DraftFooter draft={draft} isLive={isLive} selectedMovie={selectedMovie} />
      )}
    </>
  );
}
