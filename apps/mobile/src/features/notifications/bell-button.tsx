import { space } from "@draftinee/design-tokens";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useCountUnreadNotificationsQuery } from "@/shared/api/generated-api";
import { IconButton } from "@/shared/ui/icon-button";

import { t } from "./translator";
import { UnreadBadge } from "./unread-badge";

export function BellButton(): ReactNode {
  const count = useCountUnreadNotificationsQuery().data?.unreadCount ?? 0;
  return (
    <View>
      <IconButton
        icon="bell"
        label={count > 0 ? t("bell_unread", { count }) : t("title")}
        onPress={() => router.push("/notifications")}
      />
      <View aria-hidden style={styles.badge}>
        <UnreadBadge count={count} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { pointerEvents: "none", position: "absolute", right: -space[1], top: -space[1] },
});
