import type { MovieSummary } from "@draftinee/contract/movies";
import type { ReactNode } from "react";

import { useSchemaForm } from "@/shared/forms/use-schema-form";
import { useClientId } from "@/shared/hooks/use-client-id";
import { useServices } from "@/shared/runtime/runtime";
import { Button } from "@/shared/ui/button";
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
