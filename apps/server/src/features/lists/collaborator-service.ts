import { MAX_LIST_COLLABORATOR_COUNT } from "@draftinee/domain/lists";

import {
  createNotifications,
  deleteNotifications,
} from "#features/notifications/notifications-service";
import { isBlocked } from "#features/relationships/relationships-queries";
import { getCurrentUser } from "#features/users/users-queries";
import type { Database, Transaction } from "#shared/database/connection";
import { runTransaction } from "#shared/database/transaction";
import { ConflictError, ForbiddenError, NotFoundError } from "#shared/http/errors";

import {
  deleteCollaborator,
  insertCollaborator,
  listCollaboratorIds,
} from "./collaborator-queries";
import { lockListAsEditor, requireOwner } from "./list-access";
import { publishListChange } from "./list-events";
import type { ListRecord } from "./lists-queries";

async function notifyInvitee(
  transaction: Transaction,
  list: ListRecord,
  inviteeId: string,
): Promise<void> {
  const owner = await getCurrentUser(transaction, list.ownerId);
  await createNotifications(transaction, {
    userIds: [inviteeId],
    kind: "invite",
    actorId: owner.id,
    title: `${owner.displayName} invited you to a list`,
    body: list.title,
    path: `/lists/${list.id}`,
    subjectId: list.id,
  });
}

/** The invitee can edit at once, and can leave. Inviting again changes nothing. */
export function inviteCollaborator(
  database: Database,
  listId: string,
  userId: string,
  inviteeId: string,
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const list = await lockListAsEditor(transaction, listId, userId);
    requireOwner(list, userId);
    if (!list.collaborative) throw new ConflictError("Make the list collaborative first");
    if (inviteeId === userId) throw new ConflictError("This list is already yours");
    if (await isBlocked(transaction, userId, inviteeId)) {
      throw new ForbiddenError("You can't invite this member");
    }
    const collaboratorIds = await listCollaboratorIds(transaction, listId);
    if (collaboratorIds.includes(inviteeId)) return;
    if (collaboratorIds.length >= MAX_LIST_COLLABORATOR_COUNT) {
      throw new ConflictError(`A list can have up to ${MAX_LIST_COLLABORATOR_COUNT} collaborators`);
    }

    if (!(await insertCollaborator(transaction, listId, inviteeId))) {
      throw new NotFoundError("Member not found");
    }
    await notifyInvitee(transaction, list, inviteeId);
    await publishListChange(transaction, list, userId);
  });
}

/** The owner removes a collaborator, or a collaborator leaves. */
export function removeCollaborator(
  database: Database,
  listId: string,
  userId: string,
  collaboratorId: string,
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const list = await lockListAsEditor(transaction, listId, userId);
    if (collaboratorId !== userId) requireOwner(list, userId);

    await publishListChange(transaction, list, userId);
    await deleteCollaborator(transaction, listId, collaboratorId);
    await deleteNotifications(transaction, listId, {
      userId: collaboratorId,
      actorId: list.ownerId,
    });
  });
}
