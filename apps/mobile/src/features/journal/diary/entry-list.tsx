import { useState, type ReactElement, type ReactNode } from "react";

import { ErrorState } from "@/shared/ui/error-state";
import { floatingButtonListStyle } from "@/shared/ui/floating-add-button";
import { PagedList } from "@/shared/ui/paged-list";
import { Skeleton } from "@/shared/ui/skeleton";

import type { LocalEntry } from "../edits/apply-edits";
import { formatEntryDetails } from "../format-journal";
import { EditEntrySheet } from "../logging/edit-entry-sheet";
import { getMonth, isFirstOfMonth } from "../months";
import type { EntriesQuery } from "../use-recent-entries";
import { EntryRow } from "./entry-row";

type Props = {
  query: EntriesQuery;
  entries: LocalEntry[];
  getMonthHeading: (month: string) => string;
  header?: ReactElement;
  emptyState?: ReactElement;
};

/** Shows `header` and any unsent entries even while `query` is loading or has failed. */
export function EntryList({
  query,
  entries,
  getMonthHeading,
  header,
  emptyState,
}: Props): ReactNode {
  const [editedEntry, setEditedEntry] = useState<LocalEntry>();
  const data = { pages: [{ items: entries, nextCursor: null }] };
  const loadState =
    query.error && !query.isFetching ? (
      <ErrorState error={query.error} onRetry={query.refetch} />
    ) : (
      <Skeleton />
    );
  return (
    <>
      <PagedList
        contentContainerStyle={floatingButtonListStyle}
        keyExtractor={(entry) => entry.id}
        ListEmptyComponent={query.currentData ? emptyState : loadState}
        ListHeaderComponent={header}
        query={{ ...query, data, currentData: data }}
        renderItem={({ item, index }) => (
          <EntryRow
            details={formatEntryDetails(item)}
            entry={item}
            heading={
              isFirstOfMonth(entries, index) ? getMonthHeading(getMonth(item.watchedOn)) : undefined
            }
            onPress={() => setEditedEntry(item)}
          />
        )}
      />
      {editedEntry && (
        <EditEntrySheet
          entry={editedEntry}
          hasMovieLink
          onDismiss={() => setEditedEntry(undefined)}
        />
      )}
    </>
  );
}
