import type { LeagueSetup } from "@draftinee/contract/leagues";
import { PICK_TIMER_SEC, ROUNDS, TEAM_COUNT } from "@draftinee/domain/leagues";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";

import { useCreateLeagueMutation } from "@/shared/api/generated-api";
import { useClientId } from "@/shared/hooks/use-client-id";

import { LeagueSetupForm } from "./league-setup-form";
import { getYearWindow } from "./season-presets";
import { t } from "./translator";

const DEFAULT_DRAFT_HOUR = 19;

function buildDefaultSetup(): LeagueSetup {
  const today = new Date();
  const tomorrowEvening = new Date(
    today.getFullYear(),
    today.getMonth(),
    today.getDate() + 1,
    DEFAULT_DRAFT_HOUR,
  );
  return {
    name: "",
    teamCount: TEAM_COUNT.min,
    rounds: ROUNDS.min,
    pickTimerSec: PICK_TIMER_SEC.default,
    draftAt: tomorrowEvening.toISOString(),
    ...getYearWindow(today.getFullYear()),
  };
}

export function CreateLeagueScreen(): ReactNode {
  const leagueId = useClientId();
  const [initialSetup] = useState(buildDefaultSetup);
  const [createLeague] = useCreateLeagueMutation();
  return (
    <LeagueSetupForm
      initialSetup={initialSetup}
      onSaved={() => router.replace(`/leagues/${leagueId}`)}
      saveSetup={(setup) => createLeague({ body: { ...setup, id: leagueId } }).unwrap()}
      submitLabel={t("create")}
      title={t("create")}
    />
  );
}
