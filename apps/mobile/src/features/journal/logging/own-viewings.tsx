import { useState, type ReactNode } from "react";

import { formatDate } from "@/shared/i18n/format";
import { useRowDetails } from "@/shared/outbox/use-row-details";
import { Icon } from "@/shared/ui/icon";
import { ListRow } from "@/shared/ui/list-row";
import { Section } from "@/shared/ui/section";
import { StarRating } from "@/shared/ui/star-rating";

import type { LocalEntry, ViewerState } from "../edits/apply-edits";
import { formatEntryDetails } from "../format-journal";
import { t } from "../translator";
import { EditEntrySheet } from "./edit-entry-sheet";

function ViewingRow({ entry, onPress }: { entry: LocalEntry; onPress: () => void }): ReactNode {
  return (
    <ListRow
      leading={<Icon color="textSecondary" name="calendar" />}
      onPress={onPress}
      subtitle={useRowDetails(formatEntryDetails(entry), entry.syncState)}
      title={formatDate(entry.watchedOn)}
      trailing={entry.rating !== null && <StarRating rating={entry.rating} />}
    />
  );
}

export function OwnViewings({ viewerState }: { viewerState: ViewerState }): ReactNode {
  const [editedEntry, setEditedEntry] = useState<LocalEntry>();
  if (viewerState.entries.length === 0) return null;
  return (
    <Section title={t("your_viewings")}>
      {viewerState.entries.map((entry) => (
        <ViewingRow entry={entry} key={entry.id} onPress={() => setEditedEntry(entry)} />
      ))}
      {editedEntry && (
        <EditEntrySheet entry={editedEntry} onDismiss={() => setEditedEntry(undefined)} />
      )}
    </Section>
  );
}
