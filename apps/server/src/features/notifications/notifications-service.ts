import { createPreview } from "@draftinee/domain/notifications";

import type { Transaction } from "#shared/database/connection";
import { invalidateUserCaches, publishToUsers } from "#shared/realtime/publish";

import {
  deleteSubjectNotifications,
  upsertNotifications,
  type NewNotifications,
  type NotificationFilter,
} from "./notifications-queries";

/**
 * Writes an inbox row and a socket event for each user; the push loop sends the pushes after the
 * commit. Skips the actor, users blocked with the actor, deleted users and disabled kinds.
 */
export async function createNotifications(
  transaction: Transaction,
  notifications: NewNotifications,
): Promise<void> {
  const { kind, title, body, path } = notifications;
  const content = { kind, title: createPreview(title), body: createPreview(body), path };
  const userIds = await upsertNotifications(transaction, { ...notifications, ...content });
  await publishToUsers(transaction, userIds, { type: "notification", ...content });
}

/** Deletes the notifications about `subjectId`, or only those that match `filter`. */
export async function deleteNotifications(
  transaction: Transaction,
  subjectId: string,
  filter: NotificationFilter = {},
): Promise<void> {
  const userIds = await deleteSubjectNotifications(transaction, subjectId, filter);
  await invalidateUserCaches(transaction, userIds, ["notifications"]);
}
