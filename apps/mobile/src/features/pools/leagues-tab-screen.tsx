import type { ReactNode } from "react";

import { LeagueList } from "@/features/leagues/league-list";
import { useRouteOption } from "@/shared/hooks/use-route-option";
import { SegmentedControl } from "@/shared/ui/segmented-control";
import { TabScreen } from "@/shared/ui/tab-screen";
import { Toolbar } from "@/shared/ui/toolbar";

import { PoolList } from "./pool-list";
import { t } from "./translator";

const VIEWS = ["leagues", "pools"] as const;

export function LeaguesTabScreen(): ReactNode {
  const [view, selectView] = useRouteOption("view", VIEWS);
  return (
    <TabScreen title={t("title")}>
      <Toolbar>
        <SegmentedControl
          onChange={selectView}
          segments={VIEWS.map((value) => ({ value, label: t(`tab_${value}`) }))}
          value={view}
        />
      </Toolbar>
      {view === "pools" ? <PoolList /> : <LeagueList />}
    </TabScreen>
  );
}
