import type { ReactNode } from "react";

import { TabScreen } from "@/shared/ui/tab-screen";

import { LeagueList } from "./league-list";
import { t } from "./translator";

export function LeaguesScreen(): ReactNode {
  return (
    <TabScreen title={t("title")}>
      <LeagueList />
    </TabScreen>
  );
}
