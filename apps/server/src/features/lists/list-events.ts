import type { Transaction } from "#shared/database/connection";
import { invalidateUserCaches } from "#shared/realtime/publish";

import { listCollaboratorIds } from "./collaborator-queries";
import type { ListRecord } from "./lists-queries";

/** Makes the other editors' apps reload the list. The actor's app reloads on the response. */
export async function publishListChange(
  transaction: Transaction,
  list: ListRecord,
  actorId?: string,
): Promise<void> {
  const editorIds = [list.ownerId, ...(await listCollaboratorIds(transaction, list.id))];
  const userIds = editorIds.filter((editorId) => editorId !== actorId);
  await invalidateUserCaches(transaction, userIds, ["lists"]);
}
