import { router } from "expo-router";
import type { ReactNode } from "react";

import { Button } from "@/shared/ui/button";
import { ButtonRow } from "@/shared/ui/button-row";
import { useConfirmation } from "@/shared/ui/confirmation";

import type { LocalEntry } from "../edits/apply-edits";
import { useJournalEdits } from "../edits/use-journal-edits";
import { t } from "../translator";
import { EntrySheet } from "./entry-sheet";

type Props = { entry: LocalEntry; hasMovieLink?: boolean; onDismiss: () => void };

export function EditEntrySheet({ entry, hasMovieLink, onDismiss }: Props): ReactNode {
  const confirmAction = useConfirmation();
  const { deleteEntry } = useJournalEdits();

  async function confirmDeletion(): Promise<void> {
    const { title } = entry.movie;
    const isConfirmed = await confirmAction({
      title: t("delete_title"),
      message: t(entry.review ? "delete_with_review_message" : "delete_message", { title }),
      confirmLabel: t("delete"),
    });
    if (!isConfirmed) return;
    deleteEntry(entry);
    onDismiss();
  }

  function openMovie(): void {
    onDismiss();
    router.navigate(`/movies/${entry.movieId}`);
  }

  return (
    <EntrySheet
      entry={entry}
      movie={entry.movie}
      onDismiss={onDismiss}
      renderActions={(isDirty) => (
        <ButtonRow>
          {hasMovieLink && !isDirty && (
            <Button
              icon="film"
              isCompact
              label={t("open_film")}
              onPress={openMovie}
              variant="secondary"
            />
          )}
          <Button
            icon="delete"
            isCompact
            label={t("delete_entry")}
            onPress={confirmDeletion}
            variant="destructive"
          />
        </ButtonRow>
      )}
    />
  );
}
