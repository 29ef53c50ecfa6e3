import type { ImportSummary, RowStatus } from "@draftinee/contract/imports";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "@/shared/ui/icon";
import type { IconName } from "@/shared/ui/icon-symbols";
import { LinkRow } from "@/shared/ui/link-row";
import { Section } from "@/shared/ui/section";
import { Text } from "@/shared/ui/text";

import { t } from "./translator";

const CHEVRON_SIZE = 18;
const STATUSES: { status: RowStatus; icon: IconName; path: string }[] = [
  { status: "imported", icon: "check", path: "rows?filter=imported" },
  { status: "present", icon: "copy", path: "rows?filter=present" },
  { status: "unmatched", icon: "search", path: "matches" },
  { status: "skipped", icon: "block", path: "rows?filter=skipped" },
];

function Count({ count }: { count: number }): ReactNode {
  return (
    <>
      <Text color={count > 0 ? "textPrimary" : "textSecondary"} variant="figure">
        {t("count", { count })}
      </Text>
      <View style={{ width: CHEVRON_SIZE }}>
        {count > 0 && <Icon color="textSecondary" name="forward" size={CHEVRON_SIZE} />}
      </View>
    </>
  );
}

export function RowCounts({ summary }: { summary: ImportSummary }): ReactNode {
  const { id, counts, warningCount } = summary;
  return (
    <Section title={t("all_rows")}>
      {STATUSES.map(({ status, icon, path }) => (
        <LinkRow
          icon={icon}
          key={status}
          onPress={counts[status] > 0 ? () => router.navigate(`/imports/${id}/${path}`) : undefined}
          title={t(status)}
          trailing={<Count count={counts[status]} />}
        />
      ))}
      {warningCount > 0 && (
        <LinkRow
          icon="warning"
          onPress={() => router.navigate(`/imports/${id}/rows?filter=warning`)}
          title={t("warning_count", { count: warningCount })}
          titleColor="accent"
        />
      )}
    </Section>
  );
}
