import type { Draft } from "@draftinee/contract/draft";
import type { ReactNode } from "react";

import { DragList } from "@/shared/ui/drag-list";
import { EmptyState } from "@/shared/ui/empty-state";
import { IconButton } from "@/shared/ui/icon-button";
import { SwitchField } from "@/shared/ui/switch";

import { t } from "../translator";
import type { AutoPickSetting } from "../use-auto-pick";
import type { DraftQueue } from "../use-draft-queue";
import { DraftMovieRow, type MovieSelection } from "./draft-movie-row";
import { QueueWatchlistButton } from "./queue-watchlist-button";

type Props = {
  draft: Draft;
  queue: DraftQueue;
  autoPick: AutoPickSetting;
  selection: MovieSelection | undefined;
  onBrowse: () => void;
};

export function QueueList({ draft, queue, autoPick, selection, onBrowse }: Props): ReactNode {
  const emptyState = (
    <EmptyState
      action={{ label: t("browse"), onPress: onBrowse }}
      illustration="ticket"
      message={t("queue_empty_message")}
      title={t("queue_empty_title")}
    />
  );
  return (
    <DragList
      footer={
        <>
          <QueueWatchlistButton draft={draft} queue={queue} />
          {queue.movies.length === 0 && emptyState}
        </>
      }
      getKey={(movie) => movie.id}
      getLabel={(movie) => movie.title}
      header={<SwitchField {...autoPick} hint={t("auto_pick_hint")} label={t("auto_pick")} />}
      items={queue.movies}
      onMove={queue.moveMovie}
      renderRow={(movie, _index, dragHandle) => (
        <DraftMovieRow
          actions={
            <>
              <IconButton
                color="textSecondary"
                icon="close"
                isPlain
                label={t("remove_from_queue", { title: movie.title })}
                onPress={() => queue.removeMovie(movie)}
              />
              {dragHandle}
            </>
          }
          isCompact
          isSelected={movie.id === selection?.movieId}
          movie={movie}
          onSelect={selection?.onSelect}
        />
      )}
    />
  );
}
