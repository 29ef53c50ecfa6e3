import type { ReactNode } from "react";

import { useGetDraftQuery } from "@/shared/api/generated-api";
import { useRouteId } from "@/shared/hooks/use-route-id";
import { useVersionedSync } from "@/shared/realtime/use-versioned-sync";
import { QueryView } from "@/shared/ui/query-view";
import { Screen } from "@/shared/ui/screen";

import { ChatButton } from "./chat-button";
import { CommissionerMenu } from "./commissioner-menu";
import { draftResource } from "./draft-cache";
import { DraftRoom } from "./draft-room";
import { PresenceProvider } from "./presence";

export function DraftRoomScreen(): ReactNode {
  const leagueId = useRouteId();
  const syncStatus = useVersionedSync(draftResource, leagueId);
  const draftQuery = useGetDraftQuery({ id: leagueId }, { skip: syncStatus === "subscribing" });
  return (
    <PresenceProvider leagueId={leagueId}>
      <Screen
        headerActions={
          <>
            {draftQuery.data && <CommissionerMenu draft={draftQuery.data} />}
            <ChatButton leagueId={leagueId} />
          </>
        }
        title={draftQuery.data?.league.name}
      >
        <QueryView query={draftQuery}>
          {(draft) => <DraftRoom draft={draft} isLive={syncStatus === "live"} />}
        </QueryView>
      </Screen>
    </PresenceProvider>
  );
}
