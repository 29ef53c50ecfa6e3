import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { ListsView } from "@/features/lists/lists-view";
import { WatchlistView } from "@/features/lists/watchlist/watchlist-view";
import { OutboxStatus } from "@/shared/outbox/outbox-status";
import { SegmentedControl } from "@/shared/ui/segmented-control";
import { TabScreen } from "@/shared/ui/tab-screen";
import { Toolbar } from "@/shared/ui/toolbar";

import { DiaryView } from "./diary/diary-view";
import { StatsView } from "./stats/stats-view";
import { t } from "./translator";

const VIEW_NAMES = ["diary", "watchlist", "lists", "stats"] as const;

export function JournalScreen(): ReactNode {
  const params = useLocalSearchParams();
  const view = VIEW_NAMES.find((name) => name === params.view) ?? "diary";
  return (
    <TabScreen title={t("title")}>
      <Toolbar>
        <SegmentedControl
          onChange={(name) => router.setParams({ view: name })}
          segments={VIEW_NAMES.map((name) => ({ value: name, label: t(`view_${name}`) }))}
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
