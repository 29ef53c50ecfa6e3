import type { ReactNode } from "react";
import { useSelector } from "react-redux";

import { signOut, signOutEverywhere } from "@/features/auth/sign-out";
import { selectUnsentMessages } from "@/features/messages/composer-slice";
import { selectUnsentEditCount } from "@/shared/outbox/outbox-slice";
import { useRuntime } from "@/shared/runtime/runtime";
import { useConfirmation } from "@/shared/ui/confirmation";
import { Icon } from "@/shared/ui/icon";
import { ListRow } from "@/shared/ui/list-row";

import { t } from "./translator";

const ACTIONS_BY_SCOPE = {
  device: { textKey: "sign_out", icon: "signOut", endSession: signOut },
  everywhere: { textKey: "sign_out_everywhere", icon: "globe", endSession: signOutEverywhere },
} as const;

export function SignOutRow({ scope }: { scope: keyof typeof ACTIONS_BY_SCOPE }): ReactNode {
  const { textKey, icon, endSession } = ACTIONS_BY_SCOPE[scope];
  const runtime = useRuntime();
  const confirmAction = useConfirmation();
  const unsentCount = useSelector(selectUnsentEditCount) + useSelector(selectUnsentMessages).length;

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t(`${textKey}_title`),
      message:
        unsentCount > 0 ? t("unsent_warning", { count: unsentCount }) : t(`${textKey}_message`),
      confirmLabel: t("sign_out"),
    });
    if (isConfirmed) await endSession(runtime);
  }

  return <ListRow leading={<Icon name={icon} />} onPress={confirmSignOut} title={t(textKey)} />;
}
