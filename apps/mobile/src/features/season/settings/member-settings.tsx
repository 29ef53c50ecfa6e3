import type { League } from "@draftinee/contract/leagues";
import type { UserSummary } from "@draftinee/contract/users";
import type { ReactNode } from "react";

import { UserRow } from "@/features/users/user-row";
import {
  useRemoveLeagueMemberMutation,
  useTransferCommissionerMutation,
} from "@/shared/api/generated-api";
import { joinDetails } from "@/shared/i18n/format";
import { MenuButton } from "@/shared/ui/action-menu";
import { useConfirmation } from "@/shared/ui/confirmation";
import { Section } from "@/shared/ui/section";

import { t } from "../translator";

function MemberMenu({ league, user }: { league: League; user: UserSummary }): ReactNode {
  const confirmAction = useConfirmation();
  const [transferCommissioner] = useTransferCommissionerMutation();
  const [removeMember] = useRemoveLeagueMemberMutation();
  const name = user.displayName;

  async function confirmTransfer(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t("transfer_title", { name }),
      message: t("transfer_message"),
      confirmLabel: t("transfer_confirm"),
    });
    if (isConfirmed)
      await transferCommissioner({ id: league.id, body: { userId: user.id } }).unwrap();
  }

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t("remove_title", { name }),
      message: t(`remove_message_${league.state}`),
      confirmLabel: t("remove_confirm"),
    });
    if (isConfirmed) await removeMember({ id: league.id, userId: user.id }).unwrap();
  }

  return (
    <MenuButton
      actions={[
        { label: t("transfer"), icon: "medal", onPress: confirmTransfer },
        { label: t("remove"), icon: "personRemove", onPress: confirmRemoval, isDestructive: true },
      ]}
      isPlain
      title={t("manage_member", { name })}
    />
  );
}

export function MemberSettings({
  league,
  isCommissioner,
}: {
  league: League;
  isCommissioner: boolean;
}): ReactNode {
  const users = league.members.filter((member) => !member.isFormer).map((member) => member.user);
  return (
    <Section title={t("members")}>
      {users.map((user) => (
        <UserRow
          actions={
            isCommissioner &&
            user.id !== league.commissionerId && <MemberMenu league={league} user={user} />
          }
          key={user.id}
          subtitle={joinDetails(
            `@${user.handle}`,
            user.id === league.commissionerId && t("commissioner"),
          )}
          user={user}
        />
      ))}
    </Section>
  );
}
