import { gutter, space } from "@draftinee/design-tokens";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import { selectIsOffline } from "@/shared/api/connectivity-slice";
import { EmptyState } from "@/shared/ui/empty-state";
import { IconButton } from "@/shared/ui/icon-button";
import { SearchField } from "@/shared/ui/search-field";

import { formatMonthYear } from "../format-journal";
import { t } from "../translator";
import { EntryList } from "./entry-list";
import { useMatchingEntries } from "./use-diary-entries";

export function DiarySearch({ onClose }: { onClose: () => void }): ReactNode {
  const [searchText, setSearchText] = useState("");
  const { query, entries } = useMatchingEntries(searchText);
  const message = t(useSelector(selectIsOffline) ? "no_saved_match_message" : "no_match_message");
  return (
    <>
      <View style={styles.toolbar}>
        <View style={styles.field}>
          <SearchField autoFocus label={t("search_diary")} onSearch={setSearchText} />
        </View>
        <IconButton icon="calendar" label={t("show_calendar")} onPress={onClose} />
      </View>
      <EntryList
        emptyState={
          <EmptyState illustration="search" message={message} title={t("no_match_title")} />
        }
        entries={entries}
        getMonthHeading={formatMonthYear}
        query={query}
      />
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { alignItems: "center", flexDirection: "row", gap: space[2], paddingHorizontal: gutter },
  field: { flex: 1 },
});
