import type { MovieSummary } from "@draftinee/contract/movies";
import { useState, type ReactNode } from "react";

import { Button } from "@/shared/ui/button";
import { FieldRow } from "@/shared/ui/field-row";
import { Icon } from "@/shared/ui/icon";
import { RoundAction } from "@/shared/ui/round-action";
import { Sheet } from "@/shared/ui/sheet";
import { SwitchField } from "@/shared/ui/switch";

import type { ViewerState } from "../edits/apply-edits";
import { useJournalEdits } from "../edits/use-journal-edits";
import { t } from "../translator";
import { RatingInput } from "./rating-input";

type Props = { movie: MovieSummary; viewerState: ViewerState };

/** Each change is saved at once. */
function RateSheet({
  movie,
  viewerState,
  onDismiss,
}: Props & { onDismiss: () => void }): ReactNode {
  const { rateMovie, markWatched } = useJournalEdits();
  const { rating, entries, isMarkedWatched } = viewerState;
  const canMarkWatched = rating === null && entries.length === 0;
  return (
    <Sheet
      footer={<Button label={t("done")} onPress={onDismiss} />}
      onDismiss={onDismiss}
      overline={t("your_rating")}
      title={movie.title}
    >
      <RatingInput onChange={(value) => rateMovie(movie, value || null)} value={rating ?? 0} />
      {canMarkWatched ? (
        <SwitchField
          hint={t("watched_hint")}
          label={t("watched")}
          onChange={(watched) => markWatched(movie, watched)}
          value={isMarkedWatched}
        />
      ) : (
        <FieldRow hint={t("watched_note")} label={t("watched")}>
          <Icon color="success" name="check" />
        </FieldRow>
      )}
    </Sheet>
  );
}

function getActionLabel({ rating, isMarkedWatched }: ViewerState): string {
  if (rating !== null) return t("rated", { rating });
  return t(isMarkedWatched ? "watched" : "rate");
}

export function RateAction({ movie, viewerState }: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <RoundAction
        icon="star"
        isActive={viewerState.rating !== null || viewerState.isMarkedWatched}
        label={getActionLabel(viewerState)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <RateSheet movie={movie} onDismiss={() => setIsOpen(false)} viewerState={viewerState} />
      )}
    </>
  );
}
