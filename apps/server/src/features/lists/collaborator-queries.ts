import type { UserSummary } from "@draftinee/contract/users";

import { buildBlockedSql } from "#features/relationships/relationships-queries";
import { ACTIVE_MEMBER_CONDITION, buildUserSummarySql } from "#features/users/users-queries";
import type { Queryable, Transaction } from "#shared/database/connection";
import { executeStatement, queryRows } from "#shared/database/query";

export async function listCollaborators(
  database: Queryable,
  listId: string,
  viewerId: string | null,
): Promise<UserSummary[]> {
  const rows = await queryRows<{ summary: UserSummary }>(
    database,
    `select ${buildUserSummarySql("users")} as summary
     from list_collaborators collaborators join users on users.id = user_id
     where list_id = $1 and not ${buildBlockedSql("$2", "users.id")}
     order by collaborators.created_at, user_id`,
    [listId, viewerId],
  );
  return rows.map((row) => row.summary);
}

export async function listCollaboratorIds(database: Queryable, listId: string): Promise<string[]> {
  const rows = await queryRows<{ userId: string }>(
    database,
    "select user_id from list_collaborators where list_id = $1",
    [listId],
  );
  return rows.map((row) => row.userId);
}

/** Returns false when `userId` is not a current member. */
export async function insertCollaborator(
  transaction: Transaction,
  listId: string,
  userId: string,
): Promise<boolean> {
  const rowCount = await executeStatement(
    transaction,
    `insert into list_collaborators (list_id, user_id)
     select $1, id from users where id = $2 and ${ACTIVE_MEMBER_CONDITION}`,
    [listId, userId],
  );
  return rowCount === 1;
}

export async function deleteCollaborator(
  transaction: Transaction,
  listId: string,
  userId: string,
): Promise<void> {
  await executeStatement(
    transaction,
    "delete from list_collaborators where list_id = $1 and user_id = $2",
    [listId, userId],
  );
}
