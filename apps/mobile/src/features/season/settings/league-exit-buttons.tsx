import type { League } from "@draftinee/contract/leagues";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { useDeleteLeagueMutation, useLeaveLeagueMutation } from "@/shared/api/generated-api";
import { useCurrentUser } from "@/shared/session/use-current-user";
import { Button } from "@/shared/ui/button";
import { useConfirmation } from "@/shared/ui/confirmation";

import { t } from "../translator";

type Props = { league: League };
type ExitProps = Props & {
  action: "leave" | "delete";
  consequence: string;
  sendRequest: () => Promise<unknown>;
};

function ExitButton({ league, action, consequence, sendRequest }: ExitProps): ReactNode {
  const confirmAction = useConfirmation();

  async function confirmExit(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t(`${action}_title`, { name: league.name }),
      message: consequence,
      confirmLabel: t(`${action}_confirm`),
    });
    if (!isConfirmed) return;
    await sendRequest();
    router.dismissTo("/leagues");
  }

  return <Button label={t(action)} onPress={confirmExit} variant="destructive" />;
}

function describeLeaving(league: League, userId: string): string {
  const isLastMember = league.members.every(
    (member) => member.userId === userId || member.isFormer,
  );
  if (isLastMember) return t("leave_message_last");
  const consequence = t(`leave_message_${league.state}`);
  return league.commissionerId === userId
    ? t("leave_as_commissioner", { consequence })
    : consequence;
}

export function LeaveLeagueButton({ league }: Props): ReactNode {
  const userId = useCurrentUser().id;
  const [leaveLeague] = useLeaveLeagueMutation();
  return (
    <ExitButton
      action="leave"
      consequence={describeLeaving(league, userId)}
      league={league}
      sendRequest={() => leaveLeague({ id: league.id }).unwrap()}
    />
  );
}

export function DeleteLeagueButton({ league }: Props): ReactNode {
  const [deleteLeague] = useDeleteLeagueMutation();
  return (
    <ExitButton
      action="delete"
      consequence={t("delete_message")}
      league={league}
      sendRequest={() => deleteLeague({ id: league.id }).unwrap()}
    />
  );
}
