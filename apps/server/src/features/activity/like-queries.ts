import type { ActivityKey } from "@draftinee/contract/activity";

import type { Transaction } from "#shared/database/connection";
import { executeStatement } from "#shared/database/query";

export async function deleteLikes(
  transaction: Transaction,
  { verb, objectId }: ActivityKey,
): Promise<void> {
  await executeStatement(transaction, "delete from likes where verb = $1 and object_id = $2", [
    verb,
    objectId,
  ]);
}

export async function moveLikes(
  transaction: Transaction,
  from: ActivityKey,
  to: ActivityKey,
): Promise<void> {
  await executeStatement(
    transaction,
    `with moved as (delete from likes where verb = $1 and object_id = $2 returning *)
     insert into likes (verb, object_id, user_id, created_at)
     select $3, $4, user_id, created_at from moved
     on conflict do nothing`,
    [from.verb, from.objectId, to.verb, to.objectId],
  );
}
