import type { ImportSummary } from "@draftinee/contract/imports";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useAnnouncement } from "@/shared/hooks/use-announcement";
import { joinDetails } from "@/shared/i18n/format";
import { Card } from "@/shared/ui/card";
import { ProgressBar } from "@/shared/ui/progress-bar";
import { Text } from "@/shared/ui/text";

import { t } from "./translator";

function Figure({ value, caption }: { value: string; caption: string }): ReactNode {
  return (
    <View accessible>
      <Text variant="figureHero">{value}</Text>
      <Text variant="bodyStrong">{caption}</Text>
    </View>
  );
}

function Progress({ processedCount, rowCount }: ImportSummary): ReactNode {
  const fraction = processedCount / rowCount;
  return (
    <>
      <Figure
        caption={t("progress", { processed: processedCount, count: rowCount })}
        value={t("percent", { percent: Math.floor(100 * fraction) })}
      />
      <ProgressBar fraction={fraction} label={t("state_running")} />
      <Text color="textSecondary" variant="caption">
        {t("running_hint")}
      </Text>
    </>
  );
}

function Totals({ counts, rowCount, importedKinds }: ImportSummary): ReactNode {
  return (
    <>
      <Figure
        caption={t("imported_of", { count: rowCount })}
        value={t("count", { count: counts.imported })}
      />
      {importedKinds.length > 0 && (
        <Text color="textSecondary" variant="caption">
          {joinDetails(...importedKinds.map(({ kind, count }) => t(`kind_${kind}`, { count })))}
        </Text>
      )}
    </>
  );
}

export function ProgressCard({ summary }: { summary: ImportSummary }): ReactNode {
  const isRunning = summary.state === "running";
  const stateLabel = t(`state_${summary.state}`);
  useAnnouncement(stateLabel);
  return (
    <Card isHighlighted={isRunning}>
      <Text color="accent" variant="label">
        {stateLabel}
      </Text>
      {isRunning ? <Progress {...summary} /> : <Totals {...summary} />}
    </Card>
  );
}
