import type { Draft } from "@draftinee/contract/draft";
import type { ReactNode } from "react";

import {
  usePauseDraftMutation,
  useResumeDraftMutation,
  useUndoPickMutation,
} from "@/shared/api/generated-api";
import { useCurrentUser } from "@/shared/session/use-current-user";
import { MenuButton, type MenuAction } from "@/shared/ui/action-menu";
import { useConfirmation } from "@/shared/ui/confirmation";

import { t } from "./translator";

function findUndoDisabledReason({ picks, clock }: Draft): string | undefined {
  if (picks.length === 0) return t("undo_needs_pick");
  return clock?.deadlineAt ? t("undo_needs_pause") : undefined;
}

export function CommissionerMenu({ draft }: { draft: Draft }): ReactNode {
  const { id, commissionerId } = draft.league;
  const isCommissioner = useCurrentUser().id === commissionerId;
  const confirmAction = useConfirmation();
  const [pauseDraft] = usePauseDraftMutation();
  const [resumeDraft] = useResumeDraftMutation();
  const [undoPick] = useUndoPickMutation();

  async function confirmUndo(): Promise<void> {
    const lastPick = draft.picks.at(-1);
    if (!lastPick) return;
    const { overall, movie } = lastPick;
    const isConfirmed = await confirmAction({
      title: t("undo_title", { overall }),
      message: t("undo_message", { title: movie.title }),
      confirmLabel: t("undo_confirm"),
    });
    if (isConfirmed) await undoPick({ id, body: { overall } }).unwrap();
  }

  if (!isCommissioner || !draft.clock) return null;
  const clockAction: MenuAction = draft.clock.deadlineAt
    ? { label: t("pause"), icon: "pause", onPress: () => pauseDraft({ id }).unwrap() }
    : { label: t("resume"), icon: "play", onPress: () => resumeDraft({ id }).unwrap() };
  const disabledReason = findUndoDisabledReason(draft);
  return (
    <MenuButton
      actions={[
        clockAction,
        { label: t("undo"), icon: "undo", onPress: confirmUndo, disabledReason },
      ]}
      title={t("controls")}
    />
  );
}
