import { createHash } from "node:crypto";

import type { Transaction } from "../database/connection";
import { executeStatement } from "../database/query";

const TIE_BREAKER_BYTES = 4;

/** Orders the edits of one record, whatever order they arrive in. */
export type EditVersion = { editedAt: string; tieBreaker: Buffer };

/** Caps `time` at `maxTime`, so that a phone with a fast clock cannot block later edits. */
export function capEditTime(time: string | undefined, maxTime = new Date().toISOString()): string {
  return time && Date.parse(time) < Date.parse(maxTime) ? new Date(time).toISOString() : maxTime;
}

/** A hash of `content` orders edits with equal times. A deletion passes null. */
export function createEditVersion(editedAt: string | undefined, content: unknown): EditVersion {
  const hash = createHash("sha256").update(JSON.stringify(content ?? null));
  return {
    editedAt: capEditTime(editedAt),
    tieBreaker: hash.digest().subarray(0, TIE_BREAKER_BYTES),
  };
}

/**
 * Returns true when `version` is the record's newest edit, which the caller must then apply, and
 * false for a stale or repeated edit. Either way the record is locked until the transaction ends.
 */
export async function claimEdit(
  transaction: Transaction,
  ownerId: string,
  recordKey: string,
  version: EditVersion,
): Promise<boolean> {
  const rowCount = await executeStatement(
    transaction,
    `insert into edit_versions as stored (owner_id, record_key, edited_at, tie_breaker)
     values ($1, $2, $3, $4)
     on conflict (owner_id, record_key) do update
     set edited_at = excluded.edited_at, tie_breaker = excluded.tie_breaker
     where (stored.edited_at, stored.tie_breaker) < (excluded.edited_at, excluded.tie_breaker)`,
    [ownerId, recordKey, version.editedAt, version.tieBreaker],
  );
  return rowCount === 1;
}

export async function deleteEditVersions(transaction: Transaction, ownerId: string): Promise<void> {
  await executeStatement(transaction, "delete from edit_versions where owner_id = $1", [ownerId]);
}
