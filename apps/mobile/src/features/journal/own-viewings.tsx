import { useState, type ReactNode } from "react";

import { formatDate } from "@/shared/i18n/format";
import { Icon } from "@/shared/ui/icon";
import { ListRow } from "@/shared/ui/list-row";
import { Section } from "@/shared/ui/section";
import { Stars } from "@/shared/ui/star-rating";

import type { DiaryEntry, ViewerState } from "./apply-edits";
import { renderEntryDetails } from "./entry-row";
import { EditEntrySheet } from "./entry-sheet";
import { t } from "./translator";

export function OwnViewings({ viewerState }: { viewerState: ViewerState }): ReactNode {
  const [editedEntry, setEditedEntry] = useState<DiaryEntry>();
  if (viewerState.entries.length === 0) return null;
  return (
    <Section title={t("your_viewings")}>
      {viewerState.entries.map((entry) => (
        <ListRow
          key={entry.id}
          leading={<Icon color="textSecondary" name="calendar" />}
          onPress={() => setEditedEntry(entry)}
          subtitle={renderEntryDetails(entry)}
          title={formatDate(entry.watchedOn)}
          trailing={entry.rating !== null && <Stars rating={entry.rating} />}
        />
      ))}
      {editedEntry && (
        <EditEntrySheet entry={editedEntry} onDismiss={() => setEditedEntry(undefined)} />
      )}
    </Section>
  );
}
