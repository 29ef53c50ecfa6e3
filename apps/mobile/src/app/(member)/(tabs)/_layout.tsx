import type { ReactNode } from "react";

import { useCountUnreadConversationsQuery } from "@/shared/api/generated-api";
import { t } from "@/shared/i18n/translator";
import { useServices } from "@/shared/runtime/runtime";

export default function TabsLayout(): ReactNode {
  const { TabNavigator } = useServices();
  const badgeCount = useCountUnreadConversationsQuery().data?.unreadCount;
  return (
    <TabNavigator
      tabs={[
        { name: "index", label: t("tab_home"), icon: "home" },
        { name: "leagues", label: t("tab_leagues"), icon: "trophy" },
        { name: "journal", label: t("tab_journal"), icon: "journal" },
        { name: "messages", label: t("tab_messages"), icon: "chat", badgeCount },
        { name: "profile", label: t("tab_profile"), icon: "person" },
      ]}
    />
  );
}
