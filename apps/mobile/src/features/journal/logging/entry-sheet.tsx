import type { MovieSummary } from "@draftinee/contract/movies";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { useSchemaForm } from "@/shared/forms/use-schema-form";
import { useClientId } from "@/shared/hooks/use-client-id";
import { useServices } from "@/shared/runtime/runtime";
import { Button } from "@/shared/ui/button";
import { ButtonRow } from "@/shared/ui/button-row";
import { useConfirmation } from "@/shared/ui/confirmation";
import { Sheet } from "@/shared/ui/sheet";

import type { LocalEntry, ViewerState } from "../edits/apply-edits";
import { useJournalEdits, type EntryFields } from "../edits/use-journal-edits";
import { t } from "../translator";
import { useToday } from "../use-today";
import { ReviewFields, ViewingFields } from "./entry-fields";
import { createEntryFormSchema, getDefaultValues } from "./entry-form";
import { LocationField } from "./location-field";

type Props = {
  movie: MovieSummary;
  /** The entry to edit. Without it, the sheet logs a new one. */
  entry?: LocalEntry;
  /** A new entry's watch date. The default is today. */
  date?: string;
  /** Presets a new entry's rating and Rewatch. */
  viewerState?: ViewerState;
  onDismiss: () => void;
  /** Replaces `onDismiss` after a save. */
  onSaved?: () => void;
  renderActions?: (isDirty: boolean) => ReactNode;
};

export function EntrySheet(props: Props): ReactNode {
  const { movie, entry, date, viewerState, onDismiss, onSaved = onDismiss } = props;
  const { playHaptic } = useServices();
  const { saveEntry } = useJournalEdits();
  const newEntryId = useClientId();
  const today = useToday();

  async function submitEntry(fields: EntryFields): Promise<void> {
    if (!saveEntry({ id: entry?.id ?? newEntryId, movie, fields, isCreation: !entry })) return;
    playHaptic("success");
    onSaved();
  }

  const { control, getValues, submitForm, isDirty } = useSchemaForm({
    schema: createEntryFormSchema(entry, viewerState),
    defaultValues: getDefaultValues(entry, date ?? today),
    onSubmit: submitEntry,
  });

  return (
    <Sheet
      footer={<Button label={t("save")} onPress={submitForm} />}
      hasUnsavedInput={isDirty}
      onDismiss={onDismiss}
      overline={t(entry ? "edit_entry" : "log_film")}
      title={movie.title}
    >
      <ViewingFields control={control} viewerState={viewerState} />
      <LocationField control={control} getLabel={() => getValues("location.label")} />
      <ReviewFields control={control} />
      {props.renderActions?.(isDirty)}
    </Sheet>
  );
}

type EditProps = { entry: LocalEntry; hasMovieLink?: boolean; onDismiss: () => void };

export function EditEntrySheet({ entry, hasMovieLink, onDismiss }: EditProps): ReactNode {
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
