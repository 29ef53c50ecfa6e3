import type { PendingAction } from "@draftinee/contract/feed";
import { space } from "@draftinee/design-tokens";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { usePolledValue } from "@/shared/hooks/use-polled-value";
import { useRuntime } from "@/shared/runtime/runtime";
import { Button } from "@/shared/ui/button";
import { Card } from "@/shared/ui/card";
import { Text } from "@/shared/ui/text";

import { t } from "./translator";

function getActionPath({ kind, targetId }: PendingAction): string {
  switch (kind) {
    case "draft_live":
    case "draft":
      return `/leagues/${targetId}/draft`;
    case "draft_missed":
      return `/leagues/${targetId}`;
    case "trade":
      return `/trades/${targetId}`;
    case "invite":
      return "/leagues";
    case "ballot":
      return `/pools/${targetId}`;
  }
}

function formatDelay(minutes: number): string {
  const hours = Math.floor(minutes / 60);
  if (hours < 1) return t("delay_minutes", { count: minutes });
  if (hours < 24) return t("delay_hours", { count: hours });
  return t("delay_days", { count: Math.floor(hours / 24) });
}

/** Shows the draft, trade offer, invite or ballot that most needs the user. */
export function PendingActionCard({ action }: { action: PendingAction }): ReactNode {
  const { kind, name, dueAt } = action;
  const { serverClock } = useRuntime().socket;
  const remainingMinutes = usePolledValue(() =>
    dueAt ? differenceInMinutes(dueAt, serverClock.getTime(), { roundingMethod: "ceil" }) : null,
  );
  if (remainingMinutes !== null && remainingMinutes <= 0) return null;

  return (
    <Card isHighlighted={kind === "draft_live"} style={styles.card}>
      <View accessible style={styles.text}>
        <Text color="accent" variant="label">
          {t(`label_${kind}`, { delay: formatDelay(remainingMinutes ?? 0) })}
        </Text>
        <Text numberOfLines={2} variant="bodyStrong">
          {name}
        </Text>
      </View>
      <Button
        isCompact
        label={t(`button_${kind}`)}
        onPress={() => router.navigate(getActionPath(action))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", flexDirection: "row", paddingVertical: space[3] },
  text: { flex: 1 },
});
