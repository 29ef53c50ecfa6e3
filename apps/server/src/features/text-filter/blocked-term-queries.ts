import type { Queryable, Transaction } from "#shared/database/connection";
import { executeStatement, queryOptionalRow } from "#shared/database/query";

/** Returns a term that occurs as whole words in `searchText`, a result of `normalizeSearchText`. */
export function findBlockedTerm(
  database: Queryable,
  searchText: string,
): Promise<{ term: string } | undefined> {
  return queryOptionalRow(
    database,
    "select term from blocked_terms where strpos($1, ' ' || term || ' ') > 0 limit 1",
    [` ${searchText} `],
  );
}

export async function replaceBlockedTerms(
  transaction: Transaction,
  terms: string[],
): Promise<void> {
  await executeStatement(transaction, "delete from blocked_terms");
  await executeStatement(transaction, "insert into blocked_terms select unnest($1::text[])", [
    terms,
  ]);
}
