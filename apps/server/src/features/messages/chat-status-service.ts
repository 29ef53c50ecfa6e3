import { deleteNotifications } from "#features/notifications/notifications-service";
import type { Database } from "#shared/database/connection";
import { runTransaction } from "#shared/database/transaction";

import { publishChatEvent } from "./chat-events";
import { requireRecipients } from "./conversation-access";
import { advanceReadPosition } from "./membership-queries";

/** Marks the messages up to `requestedSequence` as read. A read position never moves back. */
export function markConversationRead(
  database: Database,
  conversationId: string,
  userId: string,
  requestedSequence: number,
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const recipients = await requireRecipients(transaction, conversationId, userId);
    const sequence = await advanceReadPosition(
      transaction,
      conversationId,
      userId,
      requestedSequence,
    );
    if (sequence === undefined) return;

    await publishChatEvent(transaction, recipients, {
      type: "read",
      conversationId,
      userId,
      sequence,
    });
    await deleteNotifications(transaction, conversationId, { kind: "message", userId });
  });
}

export async function publishTyping(
  database: Database,
  conversationId: string,
  userId: string,
): Promise<void> {
  const recipients = await requireRecipients(database, conversationId, userId);
  const otherRecipients = recipients.filter((recipient) => recipient.userId !== userId);
  await publishChatEvent(database, otherRecipients, { type: "typing", conversationId, userId });
}
