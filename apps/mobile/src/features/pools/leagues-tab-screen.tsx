import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { LeagueList } from "@/features/leagues/league-list";
import { SegmentedControl } from "@/shared/ui/segmented-control";
import { TabScreen } from "@/shared/ui/tab-screen";
import { Toolbar } from "@/shared/ui/toolbar";

import { PoolList } from "./pool-list";
import { t } from "./translator";

export function LeaguesTabScreen(): ReactNode {
  const view = useLocalSearchParams().view === "pools" ? "pools" : "leagues";
  return (
    <TabScreen title={t("title")}>
      <Toolbar>
        <SegmentedControl
          onChange={(nextView) => router.setParams({ view: nextView })}
          segments={[
            { value: "leagues", label: t("tab_leagues") },
            { value: "pools", label: t("tab_pools") },
          ]}
          value={view}
        />
      </Toolbar>
      {view === "pools" ? <PoolList /> : <LeagueList />}
    </TabScreen>
  );
}
