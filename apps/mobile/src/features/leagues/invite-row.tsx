import type { LeagueInvite } from "@draftinee/contract/leagues";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { Avatar } from "@/features/users/avatar";
import {
  useAcceptLeagueInviteMutation,
  useDeclineLeagueInviteMutation,
} from "@/shared/api/generated-api";
import { formatDateTime } from "@/shared/i18n/format";
import { Button } from "@/shared/ui/button";
import { IconButton } from "@/shared/ui/icon-button";
import { ListRow } from "@/shared/ui/list-row";

import { t } from "./translator";

export function InviteRow({ invite }: { invite: LeagueInvite }): ReactNode {
  const { leagueId, leagueName, invitedBy, draftAt } = invite;
  const [acceptLeagueInvite] = useAcceptLeagueInviteMutation();
  const [declineLeagueInvite] = useDeclineLeagueInviteMutation();

  async function acceptInvite(): Promise<void> {
    await acceptLeagueInvite({ id: leagueId }).unwrap();
    router.navigate(`/leagues/${leagueId}`);
  }

  return (
    <ListRow
      actions={
        <>
          <IconButton
            color="textSecondary"
            icon="close"
            isPlain
            label={t("decline_invite", { league: leagueName })}
            onPress={() => declineLeagueInvite({ id: leagueId }).unwrap()}
          />
          <Button isCompact label={t("accept_invite")} onPress={acceptInvite} />
        </>
      }
      leading={<Avatar size={38} user={invitedBy} />}
      subtitle={t("invite_summary", {
        name: invitedBy.displayName,
        draftAt: formatDateTime(draftAt),
      })}
      title={leagueName}
    />
  );
}
