import { router } from "expo-router";
import type { ReactNode } from "react";

import { EmptyState } from "@/shared/ui/empty-state";
import { Screen } from "@/shared/ui/screen";
import { ScrollContent } from "@/shared/ui/scroll-content";

import { t } from "./translator";

export function UnknownLinkScreen(): ReactNode {
  return (
    <Screen>
      <ScrollContent>
        <EmptyState
          action={{ label: t("go_home"), onPress: () => router.dismissTo("/") }}
          illustration="seats"
          message={t("unknown_message")}
          title={t("unknown_title")}
        />
      </ScrollContent>
    </Screen>
  );
}
