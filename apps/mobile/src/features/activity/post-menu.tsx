import type { UserSummary } from "@draftinee/contract/users";
import type { ReactNode } from "react";

import { useBlockAction } from "@/features/relationships/use-block-action";
import { openReport } from "@/shared/navigation/open-report";
import { useCurrentUser } from "@/shared/session/use-current-user";
import { MenuButton, type MenuAction } from "@/shared/ui/action-menu";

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
  const isOwnPost = useCurrentUser().id === author.id;
  const blockAction = useBlockAction(author);
  const reportAction: MenuAction = {
    label: t(`report_${targetType}`, { name: author.displayName }),
    icon: "flag",
    onPress: () => openReport(targetType, targetId),
  };

  return (
    <MenuButton
      actions={isOwnPost ? actions : [...actions, reportAction, blockAction]}
      isPlain
      // The key closes the menu when the list recycles the row for another post.
      key={targetId}
      title={t(`menu_${targetType}`, { name: author.displayName })}
    />
  );
}
