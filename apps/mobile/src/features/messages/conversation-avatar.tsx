import type { ConversationHeader } from "@draftinee/contract/messages";
import type { ReactNode } from "react";

import { Avatar } from "@/features/users/avatar";
import { IconAvatar } from "@/shared/ui/icon-avatar";

type Props = { conversation: ConversationHeader; size: number };

export function ConversationAvatar({ conversation, size }: Props): ReactNode {
  if (conversation.partner) return <Avatar size={size} user={conversation.partner} />;
  return <IconAvatar icon={conversation.leagueId ? "trophy" : "group"} size={size} />;
}
