import type { Draft } from "@draftinee/contract/draft";
import { getPickCount } from "@draftinee/domain/leagues";
import type { ReactNode } from "react";

import { useStartDraftMutation } from "@/shared/api/generated-api";
import { Button } from "@/shared/ui/button";
import { useConfirmation } from "@/shared/ui/confirmation";

import { t } from "./translator";

function findDisabledReason({ league, eligibleCount }: Draft): string | undefined {
  const missingTeamCount = league.teamCount - league.members.length;
  if (missingTeamCount > 0) return t("start_needs_teams", { count: missingTeamCount });
  const pickCount = getPickCount(league);
  return eligibleCount < pickCount
    ? t("start_needs_movies", { eligibleCount, pickCount })
    : undefined;
}

export function StartButton({ draft }: { draft: Draft }): ReactNode {
  const confirmAction = useConfirmation();
  const [startDraft] = useStartDraftMutation();

  async function confirmStart(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t("start_title"),
      message: t("start_message"),
      confirmLabel: t("start_confirm"),
    });
    if (isConfirmed) await startDraft({ id: draft.league.id }).unwrap();
  }

  return (
    <Button
      disabledReason={findDisabledReason(draft)}
      label={t("start_now")}
      onPress={confirmStart}
    />
  );
}
