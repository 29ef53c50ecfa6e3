import type { ReactNode } from "react";
import { useSelector } from "react-redux";

import { api } from "@/shared/api/generated-api";
import { formatTime, joinDetails } from "@/shared/i18n/format";
import { openReport } from "@/shared/navigation/open-report";
import { useRuntime } from "@/shared/runtime/runtime";
import { ActionMenu, type MenuAction } from "@/shared/ui/action-menu";
import { useConfirmation } from "@/shared/ui/confirmation";
import { showToast } from "@/shared/ui/toast";

import { selectSendQueue, unsentMessageRemoved } from "../composer-slice";
import { removeCachedMessage } from "../history-cache";
import { t } from "../translator";
import type { MessageRow } from "./message-rows";
import { splitLinks } from "./split-links";

type Props = { row: MessageRow; onDismiss: () => void };

export function MessageMenu({ row, onDismiss }: Props): ReactNode {
  const { message, isOwn } = row;
  const { services, store } = useRuntime();
  const confirmAction = useConfirmation();
  const isQueued = useSelector(selectSendQueue).includes(message.clientId);
  const id = "id" in message ? message.id : undefined;

  async function copyMessage(): Promise<void> {
    await services.copyText(message.body);
    showToast(t("copied"));
  }

  async function deleteMessage(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t("delete_title"),
      message: t(id ? "delete_message" : "delete_unsent_message"),
      confirmLabel: t("delete"),
    });
    if (!isConfirmed) return;
    if (id) {
      await store.dispatch(api.endpoints.deleteMessage.initiate({ id })).unwrap();
      removeCachedMessage(store, message.conversationId, id);
    } else {
      store.dispatch(unsentMessageRemoved(message.clientId));
    }
  }

  // A screen reader treats a bubble as one control, and reaches its link here.
  const link = splitLinks(message.body).find((segment) => segment.isLink);
  const linkActions: MenuAction[] = link
    ? [{ label: t("open_link"), icon: "link", onPress: () => services.openWebPage(link.text) }]
    : [];
  const copyAction: MenuAction = { label: t("copy"), icon: "copy", onPress: copyMessage };
  const deleteAction: MenuAction = {
    label: t("delete"),
    icon: "delete",
    isDestructive: true,
    disabledReason: isQueued ? t("sending") : undefined,
    onPress: deleteMessage,
  };
  const reportAction: MenuAction = {
    label: t("report"),
    icon: "flag",
    onPress: () => id && openReport("message", id),
  };
  return (
    <ActionMenu
      actions={[...linkActions, copyAction, isOwn ? deleteAction : reportAction]}
      onDismiss={onDismiss}
      title={joinDetails(
        isOwn ? t("you") : message.sender.displayName,
        formatTime(message.createdAt),
      )}
    />
  );
}
