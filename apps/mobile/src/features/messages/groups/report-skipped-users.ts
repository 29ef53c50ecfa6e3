import type { Conversation } from "@draftinee/contract/messages";

import { showToast } from "@/shared/ui/toast";

import { t } from "../translator";

/** The server skips the users whom the caller may not message. */
export function reportSkippedUsers(group: Conversation, requestedIds: string[]): void {
  if (requestedIds.some((id) => !group.memberIds.includes(id))) showToast(t("some_not_added"));
}
