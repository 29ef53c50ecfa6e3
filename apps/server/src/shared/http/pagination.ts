import type { Page } from "@draftinee/contract/common";
import { idSchema, timestampSchema } from "@draftinee/contract/common";
import { z } from "zod";

import { BadRequestError } from "./errors";

const MAX_UUID = "ffffffff-ffff-ffff-ffff-ffffffffffff";
const timeKeySchema = z.tuple([timestampSchema, idSchema]);
const offsetSchema = z.int32().min(0);

export function decodeCursor<Key>(cursor: string, keySchema: z.ZodType<Key>): Key {
  try {
    return keySchema.parse(JSON.parse(Buffer.from(cursor, "base64url").toString()));
  } catch {
    throw new BadRequestError("Missing or invalid cursor");
  }
}

/** Returns the bound for `(created_at, id) < ($1, $2)`. With no cursor, every row is below it. */
export function decodeTimeCursor(cursor: string | undefined): [timestamp: string, id: string] {
  return cursor ? decodeCursor(cursor, timeKeySchema) : ["infinity", MAX_UUID];
}

/** For results ordered by relevance, which have no stable key. */
export function decodeOffsetCursor(cursor: string | undefined): number {
  return cursor ? decodeCursor(cursor, offsetSchema) : 0;
}

/** Builds a page from a query for `limit + 1` rows; the extra row shows that a next page exists. */
export function createPage<Row>(
  rows: Row[],
  limit: number,
  getCursorKey: (lastRow: Row) => unknown,
): Page<Row> {
  const items = rows.slice(0, limit);
  const lastRow = items.at(-1);
  if (rows.length <= limit || lastRow === undefined) return { items, nextCursor: null };
  const nextCursor = Buffer.from(JSON.stringify(getCursorKey(lastRow))).toString("base64url");
  return { items, nextCursor };
}
