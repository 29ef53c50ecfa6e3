import type { LeagueHome } from "@draftinee/contract/season";
import type { ReactNode } from "react";

import { useGetLeagueHomeQuery } from "@/shared/api/generated-api";
import { useRouteId } from "@/shared/hooks/use-route-id";
import { formatDate } from "@/shared/i18n/format";
import { navigateBack } from "@/shared/navigation/navigate-back";
import { openReport } from "@/shared/navigation/open-report";
import { useCurrentUser } from "@/shared/session/use-current-user";
import { Button } from "@/shared/ui/button";
import { QueryView } from "@/shared/ui/query-view";
import { Screen } from "@/shared/ui/screen";
import { ScrollContent } from "@/shared/ui/scroll-content";

import { t } from "../translator";
import { useCloseSeason } from "../use-close-season";
import { DeleteLeagueButton, LeaveLeagueButton } from "./league-exit-buttons";
import { MemberSettings } from "./member-settings";
import { RuleSettings } from "./rule-settings";

/** Only the commissioner gets controls. Other members can read the settings and leave. */
function LeagueSettings({ home: { league, daysLeft } }: { home: LeagueHome }): ReactNode {
  const isCommissioner = useCurrentUser().id === league.commissionerId;
  const closeSeason = useCloseSeason(league.id, navigateBack);
  return (
    <ScrollContent>
      <RuleSettings isCommissioner={isCommissioner} league={league} />
      <MemberSettings isCommissioner={isCommissioner} league={league} />
      {isCommissioner && league.state === "active" && (
        <Button
          disabledReason={
            daysLeft > 0
              ? t("close_unavailable", { date: formatDate(league.windowEnd) })
              : undefined
          }
          label={t("close")}
          onPress={closeSeason}
        />
      )}
      <LeaveLeagueButton league={league} />
      {isCommissioner && league.state === "setup" && <DeleteLeagueButton league={league} />}
      {!isCommissioner && (
        <Button
          label={t("report")}
          onPress={() => openReport("league", league.id)}
          variant="text"
        />
      )}
    </ScrollContent>
  );
}

export function LeagueSettingsScreen(): ReactNode {
  const homeQuery = useGetLeagueHomeQuery({ id: useRouteId() });
  return (
    <Screen title={t("settings")}>
      <QueryView query={homeQuery}>{(home) => <LeagueSettings home={home} />}</QueryView>
    </Screen>
  );
}
