import type { UserSummary } from "@draftinee/contract/users";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";

import { useBlockAction } from "@/features/relationships/use-block-action";
import { useCurrentUser } from "@/shared/session/use-current-user";
import { ActionMenu, type MenuAction } from "@/shared/ui/action-menu";
import { IconButton } from "@/shared/ui/icon-button";

import { t } from "./translator";

type Props = {
  author: UserSummary;
  /** What Report reports. A post with no text of its own reports its author. */
  targetType: "review" | "reply" | "thought" | "list" | "user";
  targetId: string;
  actions?: MenuAction[];
};

/** Offers `actions`, and on another member's post also Report and Block. */
export function PostMenu({ author, targetType, targetId, actions = [] }: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const isOwnPost = useCurrentUser().id === author.id;
  const title = t(`menu_${targetType}`, { name: author.displayName });
  const blockAction = useBlockAction(author);
  const reportAction: MenuAction = {
    label: t(`report_${targetType}`, { name: author.displayName }),
    icon: "flag",
    onPress: () => router.push({ pathname: "/report", params: { targetType, targetId } }),
  };

  return (
    <>
      <IconButton
        color="textSecondary"
        icon="more"
        isPlain
        label={title}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionMenu
          actions={isOwnPost ? actions : [...actions, reportAction, blockAction]}
          onDismiss={() => setIsOpen(false)}
          title={title}
        />
      )}
    </>
  );
}
