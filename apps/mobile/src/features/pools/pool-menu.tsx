import type { Pool } from "@draftinee/contract/pools";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { openReport } from "@/shared/navigation/open-report";
import { useCurrentUser } from "@/shared/session/use-current-user";
import { MenuButton, type MenuAction } from "@/shared/ui/action-menu";

import { t } from "./translator";
import { usePoolActions } from "./use-pool-actions";

export function PoolMenu({ pool }: { pool: Pool }): ReactNode {
  const { id, state } = pool;
  const isHost = useCurrentUser().id === pool.hostId;
  const { lockBallots, finalizePool, deletePool, leavePool } = usePoolActions(pool);

  const actions: MenuAction[] = [];
  if (isHost && state === "open") {
    actions.push(
      { label: t("edit"), icon: "edit", onPress: () => router.navigate(`/pools/${id}/edit`) },
      { label: t("lock_now"), icon: "lock", onPress: lockBallots },
    );
  }
  if (isHost && state === "scoring") {
    actions.push({ label: t("finalize"), icon: "trophy", onPress: finalizePool });
  }
  if (!isHost) {
    actions.push({ label: t("report"), icon: "flag", onPress: () => openReport("pool", id) });
  }
  if (state !== "final") {
    actions.push(
      isHost
        ? { label: t("delete"), icon: "delete", isDestructive: true, onPress: deletePool }
        : { label: t("leave"), icon: "signOut", isDestructive: true, onPress: leavePool },
    );
  }
  return actions.length > 0 && <MenuButton actions={actions} title={t("menu")} />;
}
