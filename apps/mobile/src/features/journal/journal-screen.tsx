import type { ReactNode } from "react";

import { ListsView } from "@/features/lists/lists-view";
import { WatchlistView } from "@/features/lists/watchlist/watchlist-view";
import { useRouteOption } from "@/shared/hooks/use-route-option";
import { OutboxStatus } from "@/shared/outbox/outbox-status";
import { SegmentedControl } from "@/shared/ui/segmented-control";
import { TabScreen } from "@/shared/ui/tab-screen";
import { Toolbar } from "@/shared/ui/toolbar";

import { DiaryView } from "./diary/diary-view";
import { StatsView } from "./stats/stats-view";
import { t } from "./translator";

const VIEWS = ["diary", "watchlist", "lists", "stats"] as const;

export function JournalScreen(): ReactNode {
  const [view, selectView] = useRouteOption("view", VIEWS);
  return (
    <TabScreen title={t("title")}>
      <Toolbar>
        <SegmentedControl
          onChange={selectView}
          segments={VIEWS.map((value) => ({ value, label: t(`view_${value}`) }))}
          value={view}
        />
        <OutboxStatus />
      </Toolbar>
      {view === "diary" && <DiaryView />}
      {view === "watchlist" && <WatchlistView />}
      {view === "lists" && <ListsView />}
      {view === "stats" && <StatsView />}
    </TabScreen>
  );
}
