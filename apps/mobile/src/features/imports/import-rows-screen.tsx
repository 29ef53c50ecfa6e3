import { rowFilterSchema, type ImportRow } from "@draftinee/contract/imports";
import { space } from "@draftinee/design-tokens";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useListImportRowsPagesInfiniteQuery } from "@/shared/api/generated-api";
import { useColors } from "@/shared/theme/theme";
import { EmptyState } from "@/shared/ui/empty-state";
import { PagedList } from "@/shared/ui/paged-list";
import { Screen } from "@/shared/ui/screen";
import { Text } from "@/shared/ui/text";

import { formatFilm } from "./format-film";
import { t } from "./translator";

/** Unlike a `ListRow`, it never truncates its explanation. */
function RowResult({ row }: { row: ImportRow }): ReactNode {
  const borderBottomColor = useColors().divider;
  const explanation = row.skipReason ?? row.warning;
  return (
    <View accessible style={[styles.row, { borderBottomColor }]}>
      {row.title ? <Text variant="bodyStrong">{formatFilm(row)}</Text> : null}
      {explanation && <Text>{t(explanation)}</Text>}
      <Text color="textSecondary" variant="caption">
        {t("row_location", { path: row.filePath, row: row.rowNumber })}
      </Text>
    </View>
  );
}

export function ImportRowsScreen(): ReactNode {
  const params = useLocalSearchParams<{ id: string; filter?: string }>();
  const filter = rowFilterSchema.catch("skipped").parse(params.filter);
  const rowsQuery = useListImportRowsPagesInfiniteQuery({ id: params.id, filter });
  return (
    <Screen title={t(filter)}>
      <PagedList
        ListEmptyComponent={
          <EmptyState
            illustration="search"
            message={t("no_rows_message")}
            title={t("no_rows_title")}
          />
        }
        query={rowsQuery}
        renderItem={({ item }) => <RowResult row={item} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { borderBottomWidth: 1, gap: 2, paddingVertical: space[3] },
});
