import { idSchema, type Page, type PageQuery } from "@draftinee/contract/common";
import type { FeedItem, FeedPage } from "@draftinee/contract/feed";
import { z } from "zod";

import { listReviewsByIds } from "#features/reviews/review-read-queries";
import { listThoughtsByIds } from "#features/thoughts/thoughts-queries";
import type { Database } from "#shared/database/connection";
import { ConflictError } from "#shared/http/errors";
import { decodeCursor } from "#shared/http/pagination";

import { listSnapshotRows, type FeedCursor, type FeedRow } from "./feed-queries";
import { createSnapshot, hasSnapshot } from "./snapshot-queries";
import { listSuggestions } from "./suggestion-queries";

/** A feed with fewer items also suggests members to follow. */
const MIN_FULL_FEED_SIZE = 5;

const cursorSchema = z.object({ snapshotId: idSchema, position: z.int32().min(0) });

function listObjectIds(rows: FeedRow[], verb: FeedRow["verb"]): string[] {
  return rows.filter((row) => row.verb === verb).map((row) => row.objectId);
}

async function listFeedItems(
  database: Database,
  userId: string,
  cursor: FeedCursor,
  limit: number,
): Promise<Page<FeedItem>> {
  const { items: rows, nextCursor } = await listSnapshotRows(database, userId, cursor, limit);
  const [reviews, thoughts] = await Promise.all([
    listReviewsByIds(database, listObjectIds(rows, "reviewed"), userId),
    listThoughtsByIds(database, listObjectIds(rows, "thought"), userId),
  ]);

  // An object that was deleted between the queries drops its item.
  const items = rows.flatMap((row): FeedItem[] => {
    if (row.verb === "reviewed") {
      const review = reviews.find(({ id }) => id === row.objectId);
      return review ? [{ ...row, review }] : [];
    }
    if (row.verb === "thought") {
      const thought = thoughts.find(({ id }) => id === row.objectId);
      return thought ? [{ ...row, thought }] : [];
    }
    return [row];
  });
  return { items, nextCursor };
}

async function getFirstPage(database: Database, userId: string, limit: number): Promise<FeedPage> {
  const snapshot = await createSnapshot(database, userId, new Date());
  const cursor = { snapshotId: snapshot.id, position: 0 };
  const page = await listFeedItems(database, userId, cursor, limit);
  const suggestions =
    snapshot.itemCount < MIN_FULL_FEED_SIZE ? await listSuggestions(database, userId) : [];
  return { ...page, suggestions };
}

export async function getFeedPage(
  database: Database,
  userId: string,
  query: PageQuery,
): Promise<FeedPage> {
  if (!query.cursor) return getFirstPage(database, userId, query.limit);

  const cursor = decodeCursor(query.cursor, cursorSchema);
  if (!(await hasSnapshot(database, cursor.snapshotId, userId))) {
    throw new ConflictError("Your feed is out of date. Refresh it to see more.");
  }
  const page = await listFeedItems(database, userId, cursor, query.limit);
  return { ...page, suggestions: [] };
}
