import type { ReactNode } from "react";

import { useGetLeagueQuery, useUpdateLeagueMutation } from "@/shared/api/generated-api";
import { useRouteId } from "@/shared/hooks/use-route-id";
import { navigateBack } from "@/shared/navigation/navigate-back";
import { QueryStatusScreen } from "@/shared/ui/query-status-screen";

import { LeagueSetupForm } from "./league-setup-form";
import { t } from "./translator";

export function EditLeagueScreen(): ReactNode {
  const leagueId = useRouteId();
  const leagueQuery = useGetLeagueQuery({ id: leagueId });
  const [updateLeague] = useUpdateLeagueMutation();

  if (!leagueQuery.data) return <QueryStatusScreen query={leagueQuery} title={t("edit_title")} />;
  return (
    <LeagueSetupForm
      initialSetup={leagueQuery.data}
      onSaved={navigateBack}
      saveSetup={(body) => updateLeague({ id: leagueId, body }).unwrap()}
      submitLabel={t("save")}
      title={t("edit_title")}
    />
  );
}
