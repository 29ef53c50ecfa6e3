import type { LeagueHome } from "@draftinee/contract/season";
import { useState, type ReactNode } from "react";

import { LeagueLobby } from "@/features/leagues/league-lobby";
import { ConversationView } from "@/features/messages/conversation/conversation-view";
import { useUnreadMessageCount } from "@/features/messages/inbox/use-unread-message-count";
import { isAwaitingAnswer } from "@/features/trades/format-trade";
import { useRouteOption } from "@/shared/hooks/use-route-option";
import { useCurrentUser } from "@/shared/session/use-current-user";
import { ScrollContent } from "@/shared/ui/scroll-content";
import { SegmentedControl } from "@/shared/ui/segmented-control";
import { Toolbar } from "@/shared/ui/toolbar";

import { t } from "../translator";
import { ChampionCard } from "./champion-card";
import { DraftOrder } from "./draft-order";
import { HomeFooter } from "./home-footer";
import { listHomeTabs, type HomeTab } from "./home-tabs";
import { RostersTab } from "./rosters-tab";
import { SeasonCard } from "./season-card";
import { StandingsTab } from "./standings-tab";
import { TradesTab } from "./trades-tab";

function formatTabLabel(tab: HomeTab, count = 0): string {
  const label = t(`tab_${tab}`);
  return count > 0 ? t("tab_with_count", { label, count }) : label;
}

export function LeagueHomeView({
  home,
  onRefresh,
}: {
  home: LeagueHome;
  onRefresh: () => unknown;
}): ReactNode {
  const { league } = home;
  const userId = useCurrentUser().id;
  const [managerId, setManagerId] = useState(userId);
  const tabs = listHomeTabs(league.state);
  const [tab, selectTab] = useRouteOption("tab", tabs);

  const counts: Partial<Record<HomeTab, number>> = {
    trades: home.openOffers.filter((offer) => isAwaitingAnswer(offer, userId)).length,
    chat: useUnreadMessageCount(league.id),
  };
  const segments = tabs.map((value) => ({ value, label: formatTabLabel(value, counts[value]) }));
  const tabControl = <SegmentedControl onChange={selectTab} segments={segments} value={tab} />;

  function openRoster(ownerId: string): void {
    setManagerId(ownerId);
    selectTab("rosters");
  }

  if (tab === "chat") {
    return (
      <>
        <Toolbar>{tabControl}</Toolbar>
        <ConversationView conversationId={league.id} />
      </>
    );
  }
  return (
    <>
      <ScrollContent onRefresh={onRefresh}>
        {league.state === "active" && <SeasonCard home={home} />}
        {league.state === "complete" && <ChampionCard league={league} />}
        {tabControl}
        {league.state === "setup" && <LeagueLobby league={league} />}
        {league.state === "drafting" && <DraftOrder league={league} />}
        {tab === "standings" && <StandingsTab home={home} onOpenRoster={openRoster} />}
        {tab === "rosters" && (
          <RostersTab home={home} managerId={managerId} onManagerChange={setManagerId} />
        )}
        {tab === "trades" && <TradesTab home={home} />}
      </ScrollContent>
      <HomeFooter home={home} managerId={managerId} tab={tab} />
    </>
  );
}
