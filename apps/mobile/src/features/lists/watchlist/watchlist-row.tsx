import type { ReactNode } from "react";

import { formatRelease, formatRuntime } from "@/features/movies/format-movie";
import { MovieRow } from "@/features/movies/movie-row";
import { joinDetails } from "@/shared/i18n/format";
import { useRowDetails } from "@/shared/outbox/use-row-details";
import { useConfirmation } from "@/shared/ui/confirmation";
import { IconButton } from "@/shared/ui/icon-button";

import type { LocalWatchlistItem } from "../edits/apply-watchlist-edits";
import { useWatchlistEdits } from "../edits/use-watchlist-edits";
import { t } from "../translator";

export function WatchlistRow({
  item: { movie, syncState },
}: {
  item: LocalWatchlistItem;
}): ReactNode {
  const { title, runtimeMin } = movie;
  const { removeMovie } = useWatchlistEdits();
  const confirmAction = useConfirmation();
  const details = joinDetails(formatRelease(movie), runtimeMin && formatRuntime(runtimeMin));

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t("remove_movie_title", { title }),
      message: t("remove_movie_message"),
      confirmLabel: t("remove"),
    });
    if (isConfirmed) removeMovie(movie);
  }

  return (
    <MovieRow
      actions={
        <IconButton
          color="textSecondary"
          icon="close"
          isPlain
          label={t("remove_movie", { title })}
          onPress={confirmRemoval}
        />
      }
      movie={movie}
      subtitle={useRowDetails(details, syncState)}
    />
  );
}
