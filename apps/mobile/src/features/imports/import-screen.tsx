import type { ImportSummary } from "@draftinee/contract/imports";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { api, useGetImportQuery, useUndoImportMutation } from "@/shared/api/generated-api";
import { useRouteId } from "@/shared/hooks/use-route-id";
import { formatDate, joinDetails } from "@/shared/i18n/format";
import { navigateBack } from "@/shared/navigation/navigate-back";
import { Button } from "@/shared/ui/button";
import { useConfirmation } from "@/shared/ui/confirmation";
import { Footer } from "@/shared/ui/footer";
import { Notice } from "@/shared/ui/notice";
import { QueryView } from "@/shared/ui/query-view";
import { Screen } from "@/shared/ui/screen";
import { ScrollContent } from "@/shared/ui/scroll-content";
import { Text } from "@/shared/ui/text";

import { ProgressCard } from "./progress-card";
import { RowCounts } from "./row-counts";
import { t } from "./translator";

const POLLING_INTERVAL_MS = 1000;

function UndoButton({ id }: { id: string }): ReactNode {
  const confirmAction = useConfirmation();
  const [undoImport] = useUndoImportMutation();

  async function confirmUndo(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t("undo_title"),
      message: t("undo_message"),
      confirmLabel: t("undo_confirm"),
    });
    if (!isConfirmed) return;
    await undoImport({ id }).unwrap();
    navigateBack();
  }

  return (
    <Button icon="undo" isCompact label={t("undo")} onPress={confirmUndo} variant="destructive" />
  );
}

function NextStepButton({ id, unmatchedFilmCount }: ImportSummary): ReactNode {
  if (unmatchedFilmCount === 0) {
    return <Button label={t("open_journal")} onPress={() => router.dismissTo("/journal")} />;
  }
  return (
    <Button
      label={t("match_films", { count: unmatchedFilmCount })}
      onPress={() => router.navigate(`/imports/${id}/matches`)}
    />
  );
}

export function ImportScreen(): ReactNode {
  const id = useRouteId();
  const isRunning = api.endpoints.getImport.useQueryState({ id }).data?.state === "running";
  const importQuery = useGetImportQuery(
    { id },
    { pollingInterval: isRunning ? POLLING_INTERVAL_MS : 0 },
  );
  return (
    <Screen title={t("import_title")}>
      <QueryView query={importQuery}>
        {(summary) => (
          <>
            <ScrollContent onRefresh={importQuery.refetch}>
              {summary.state === "failed" && <Notice message={t("failed_message")} />}
              <ProgressCard summary={summary} />
              <RowCounts summary={summary} />
              <Text color="textSecondary" variant="caption">
                {joinDetails(summary.fileName, formatDate(summary.createdAt))}
              </Text>
              <UndoButton id={id} />
            </ScrollContent>
            {!isRunning && (
              <Footer>
                <NextStepButton {...summary} />
              </Footer>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
