import { randomUUID } from "node:crypto";

import type { NewThought, SubjectKey, Thought, ThoughtSubject } from "@draftinee/contract/thoughts";

import { deleteFeedItem, saveFeedItem } from "#features/activity/feed-item-service";
import { requireAllowedText } from "#features/text-filter/text-filter-service";
import { lockCurrentUser } from "#features/users/users-service";
import type { Database, Queryable, Transaction } from "#shared/database/connection";
import { runTransaction } from "#shared/database/transaction";
import { ConflictError, ForbiddenError, NotFoundError } from "#shared/http/errors";

import { deleteThought, findSubject, findThought, insertThought } from "./thoughts-queries";

const OTHER_AUTHOR_MESSAGE = "That thought belongs to someone else";

export async function requireSubject(
  database: Queryable,
  key: SubjectKey,
): Promise<ThoughtSubject> {
  const subject = await findSubject(database, key);
  if (subject) return subject;
  throw new NotFoundError(key.subjectType === "movie" ? "Film not found" : "Filmmaker not found");
}

/** A repeated request with the same `id` returns the Thought that the first one created. */
export function createThought(
  database: Database,
  userId: string,
  { id = randomUUID(), ...content }: NewThought,
): Promise<Thought> {
  return runTransaction(database, async (transaction) => {
    await lockCurrentUser(transaction, userId);
    await requireSubject(transaction, content);
    await requireAllowedText(transaction, content.body);
    await insertThought(transaction, { ...content, id, userId });
    const thought = await findThought(transaction, id, userId);
    if (thought?.userId !== userId) throw new ConflictError(OTHER_AUTHOR_MESSAGE);

    await saveFeedItem(transaction, { actorId: userId, verb: "thought", objectId: id });
    return thought;
  });
}

export async function removeThought(transaction: Transaction, thoughtId: string): Promise<void> {
  await deleteThought(transaction, thoughtId);
  await deleteFeedItem(transaction, { verb: "thought", objectId: thoughtId });
}

export function removeOwnThought(
  database: Database,
  thoughtId: string,
  userId: string,
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const thought = await findThought(transaction, thoughtId, userId);
    if (!thought) throw new NotFoundError("Thought not found");
    if (thought.userId !== userId) throw new ForbiddenError(OTHER_AUTHOR_MESSAGE);
    await removeThought(transaction, thoughtId);
  });
}
