import { buildShareUrl } from "@draftinee/domain/links";
import type { ReactNode } from "react";

import { useSaveListMutation } from "@/shared/api/generated-api";
import { useServices } from "@/shared/runtime/runtime";
import { useCurrentUser } from "@/shared/session/use-current-user";
import { useConfirmation } from "@/shared/ui/confirmation";
import { IconButton } from "@/shared/ui/icon-button";
import { showToast } from "@/shared/ui/toast";

import type { LocalList } from "../edits/apply-list-edits";
import { getListSettings } from "../list-settings";
import { t } from "../translator";

export function ShareListButton({ list }: { list: LocalList }): ReactNode {
  const { apiUrl, shareText } = useServices();
  const isOwner = useCurrentUser().id === list.ownerId;
  const confirmAction = useConfirmation();
  const [saveList] = useSaveListMutation();

  function shareLink(): Promise<unknown> {
    const url = buildShareUrl(apiUrl, "lists", list.shareSlug);
    return shareText(t("share_message", { title: list.title, url }));
  }

  async function confirmLinkVisibility(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t("share_private_title"),
      message: t("share_private_message"),
      confirmLabel: t("share_private_confirm"),
    });
    if (!isConfirmed) return;
    // This edit bypasses the outbox, because the link must work when it is sent.
    await saveList({
      body: { ...getListSettings(list), id: list.id, visibility: "link" },
    }).unwrap();
    await shareLink();
  }

  function shareList(): unknown {
    if (!list.shareSlug) return showToast(t("share_unsynced"));
    if (list.visibility !== "private") return shareLink();
    if (!isOwner) return showToast(t("share_owner_only", { name: list.owner.displayName }));
    return confirmLinkVisibility();
  }

  return <IconButton icon="share" label={t("share")} onPress={shareList} />;
}
