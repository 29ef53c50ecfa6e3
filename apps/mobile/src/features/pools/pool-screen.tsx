import { useState, type ReactNode } from "react";

import { isRefusal } from "@/shared/api/api-error";
import { useGetPoolQuery } from "@/shared/api/generated-api";
import { useRouteId } from "@/shared/hooks/use-route-id";
import { useVersionedSync } from "@/shared/realtime/use-versioned-sync";
import { IconButton } from "@/shared/ui/icon-button";
import { QueryView } from "@/shared/ui/query-view";
import { Screen } from "@/shared/ui/screen";

import { OpenPool } from "./ballot/open-pool";
import { LockedPool } from "./ceremony/locked-pool";
import { InviteSheet } from "./invite-sheet";
import { poolResource } from "./pool-cache";
import { PoolMenu } from "./pool-menu";
import { t } from "./translator";

export function PoolScreen(): ReactNode {
  const id = useRouteId();
  const syncStatus = useVersionedSync(poolResource, id);
  const poolQuery = useGetPoolQuery({ id }, { skip: syncStatus === "subscribing" });
  const [isInviteOpen, setIsInviteOpen] = useState(false);

  const pool = isRefusal(poolQuery.error) ? undefined : poolQuery.data;
  const openInvite = (): void => setIsInviteOpen(true);
  const headerActions = pool && (
    <>
      {pool.state !== "final" && (
        <IconButton icon="share" label={t("share")} onPress={openInvite} />
      )}
      <PoolMenu pool={pool} />
    </>
  );

  return (
    <Screen headerActions={headerActions} title={pool?.name}>
      <QueryView query={poolQuery}>
        {(loadedPool) =>
          loadedPool.state === "open" ? (
            <OpenPool onInvite={openInvite} onRefresh={poolQuery.refetch} pool={loadedPool} />
          ) : (
            <LockedPool
              isLive={syncStatus === "live"}
              onRefresh={poolQuery.refetch}
              pool={loadedPool}
            />
          )
        }
      </QueryView>
      {pool && isInviteOpen && <InviteSheet onDismiss={() => setIsInviteOpen(false)} pool={pool} />}
    </Screen>
  );
}
