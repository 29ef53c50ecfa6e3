import type { Transaction } from "#shared/database/connection";
import { executeStatement } from "#shared/database/query";

/** Also locks the conversation. */
export async function upsertLeagueConversation(
  transaction: Transaction,
  leagueId: string,
  title: string,
): Promise<void> {
  await executeStatement(
    transaction,
    `insert into conversations (id, league_id, type, title) values ($1, $1, 'group', $2)
     on conflict (id) do update set title = excluded.title`,
    [leagueId, title],
  );
}

export async function deleteConversation(
  transaction: Transaction,
  conversationId: string,
): Promise<void> {
  await executeStatement(transaction, "delete from conversations where id = $1", [conversationId]);
}
