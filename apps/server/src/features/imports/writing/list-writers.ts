import { randomUUID } from "node:crypto";

import type { Transaction } from "#shared/database/connection";

import { groupBy } from "../collections";
import type { ImportKey } from "../import-queries";
import { findImportedList, insertList, insertListItems, listItemStates } from "./list-queries";
import { applyRecordStates, filterCreated, listMovieIds, type RowResult } from "./row-result";

export async function writeLists(
  transaction: Transaction,
  { userId }: ImportKey,
  rows: RowResult[],
): Promise<void> {
  for (const row of rows) {
    const list = await findImportedList(transaction, userId, row.sourceKey);
    if (list?.isDeleted) row.skipReason = "removed_by_user";
    if (list) continue;

    row.listId = randomUUID();
    row.createdKinds.push("list");
    await insertList(transaction, userId, row);
  }
}

export async function writeListItems(
  transaction: Transaction,
  { userId }: ImportKey,
  rows: RowResult[],
): Promise<void> {
  for (const [listKey, listRows] of groupBy(rows, (row) => row.listItem?.listKey)) {
    const list = await findImportedList(transaction, userId, listKey);
    if (list && !list.isDeleted) {
      for (const row of listRows) row.listId = list.id;
      const states = await listItemStates(transaction, list.id, listMovieIds(listRows));
      applyRecordStates(listRows, "list_item", states);
    } else {
      for (const row of listRows) row.skipReason = "removed_by_user";
    }
  }
  await insertListItems(transaction, userId, filterCreated(rows, "list_item"));
}
