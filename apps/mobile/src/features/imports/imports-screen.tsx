import type { ImportSummary } from "@draftinee/contract/imports";
import { space } from "@draftinee/design-tokens";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ExportSection } from "@/features/export/export-section";
import { useListImportsPagesInfiniteQuery } from "@/shared/api/generated-api";
import { formatDate, joinDetails } from "@/shared/i18n/format";
import { useServices } from "@/shared/runtime/runtime";
import { LinkRow } from "@/shared/ui/link-row";
import { PagedList } from "@/shared/ui/paged-list";
import { Screen } from "@/shared/ui/screen";
import { Section } from "@/shared/ui/section";
import { Text } from "@/shared/ui/text";

import { t } from "./translator";
import { UploadFooter } from "./upload-footer";

const SOURCES = [
  { name: "letterboxd", exportPageUrl: "https://letterboxd.com/settings/data/" },
  { name: "imdb", exportPageUrl: "https://www.imdb.com/list/ratings/" },
] as const;

function ImportInstructions(): ReactNode {
  const { openWebPage } = useServices();
  return (
    <View>
      <Text role="heading" variant="title">
        {t("intro_title")}
      </Text>
      <Text color="textSecondary" style={styles.message}>
        {t("intro_message")}
      </Text>
      {SOURCES.map(({ name, exportPageUrl }) => (
        <LinkRow
          icon="globe"
          key={name}
          onPress={() => openWebPage(exportPageUrl)}
          subtitle={t(`${name}_steps`)}
          title={t(name)}
        />
      ))}
    </View>
  );
}

function describeImport({ createdAt, state, counts, unmatchedFilmCount }: ImportSummary): string {
  if (state !== "complete") return joinDetails(formatDate(createdAt), t(`state_${state}`));
  return joinDetails(
    formatDate(createdAt),
    t("history_imported", { count: counts.imported }),
    unmatchedFilmCount > 0 && t("history_unmatched", { count: unmatchedFilmCount }),
  );
}

export function ImportsScreen(): ReactNode {
  const importsQuery = useListImportsPagesInfiniteQuery({});
  const hasImports = Boolean(importsQuery.data?.pages[0]?.items.length);
  return (
    <Screen title={t("title")}>
      <PagedList
        keyExtractor={(summary) => summary.id}
        ListHeaderComponent={
          <View style={styles.header}>
            <ImportInstructions />
            <ExportSection />
            {hasImports && <Section title={t("history")} />}
          </View>
        }
        query={importsQuery}
        renderItem={({ item: summary }) => (
          <LinkRow
            icon="document"
            onPress={() => router.navigate(`/imports/${summary.id}`)}
            subtitle={describeImport(summary)}
            title={summary.fileName}
          />
        )}
      />
      <UploadFooter />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: space[3] },
  message: { paddingVertical: space[1] },
});
