import type { JournalEntry } from "@draftinee/contract/journal";

import type { Transaction } from "#shared/database/connection";
import { executeStatement } from "#shared/database/query";

type EntryRecord = Omit<JournalEntry, "movie" | "review" | "reviewId"> & { editedAt: string };

/** Returns false when `entry.id` belongs to another user. */
export async function upsertEntry(transaction: Transaction, entry: EntryRecord): Promise<boolean> {
  const rowCount = await executeStatement(
    transaction,
    `insert into journal_entries as stored
       (id, user_id, movie_id, watched_on, location_label, location_lat, location_lng, rating,
        rated_at, rewatch, edited_at, created_at)
     values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12)
     on conflict (id) do update
     set movie_id = $3, watched_on = $4, location_label = $5, location_lat = $6, location_lng = $7,
         rating = $8, rated_at = $9, rewatch = $10, edited_at = $11
     where stored.user_id = $2`,
    [
      entry.id,
      entry.userId,
      entry.movieId,
      entry.watchedOn,
      entry.location?.label,
      entry.location?.lat,
      entry.location?.lng,
      entry.rating,
      entry.ratedAt,
      entry.rewatch,
      entry.editedAt,
      entry.createdAt,
    ],
  );
  return rowCount === 1;
}

export async function linkEntryReview(
  transaction: Transaction,
  entryId: string,
  reviewId: string,
): Promise<void> {
  await executeStatement(transaction, "update journal_entries set review_id = $2 where id = $1", [
    entryId,
    reviewId,
  ]);
}

export async function deleteEntry(transaction: Transaction, entryId: string): Promise<void> {
  await executeStatement(transaction, "delete from journal_entries where id = $1", [entryId]);
}

export async function deleteJournal(transaction: Transaction, userId: string): Promise<void> {
  for (const table of ["journal_entries", "ratings", "rate_actions", "watched_marks"]) {
    await executeStatement(transaction, `delete from ${table} where user_id = $1`, [userId]);
  }
}
