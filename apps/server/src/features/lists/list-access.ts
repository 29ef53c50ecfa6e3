import type { Transaction } from "#shared/database/connection";
import { ForbiddenError, NotFoundError } from "#shared/http/errors";

import { findListAccess, lockList, type ListRecord } from "./lists-queries";

export const LIST_NOT_FOUND_MESSAGE = "List not found";
export const OWNER_ONLY_MESSAGE = "Only the list's owner can do that";

/** Locks first, so that access is read after any change that held the lock. */
export async function lockListAsEditor(
  transaction: Transaction,
  listId: string,
  userId: string,
): Promise<ListRecord> {
  await lockList(transaction, listId);
  const list = await findListAccess(transaction, listId, userId);
  if (list?.canEdit) return list;
  if (list?.visibility === "public") throw new ForbiddenError("You can't edit this list");
  throw new NotFoundError(LIST_NOT_FOUND_MESSAGE);
}

export function requireOwner(list: ListRecord, userId: string): void {
  if (list.ownerId !== userId) throw new ForbiddenError(OWNER_ONLY_MESSAGE);
}
