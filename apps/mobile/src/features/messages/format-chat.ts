import type { Conversation, ConversationHeader, Message } from "@draftinee/contract/messages";
import { listReaders } from "@draftinee/domain/messages";
import { isToday } from "date-fns/isToday";
import { isYesterday } from "date-fns/isYesterday";

import { formatDate } from "@/shared/i18n/format";

import { t } from "./translator";

export function getConversationTitle({ title, partner }: ConversationHeader): string {
  return partner?.displayName ?? title ?? "";
}

export function formatDay(timestamp: string): string {
  if (isToday(timestamp)) return t("today");
  return isYesterday(timestamp) ? t("yesterday") : formatDate(timestamp);
}

/** Uses the members' read positions, which socket events keep current, instead of `readBy`. */
export function formatReadMark(message: Message, { type, members }: Conversation): string {
  const readers = listReaders(message, members);
  if (!readers[0]) return t("sent");
  if (type === "dm") return t("read");
  if (readers.length === members.length - 1) return t("read_by_everyone");
  return t("read_by", { count: readers.length, name: readers[0].user.displayName });
}
