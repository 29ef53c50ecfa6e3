import type { Page, PageQuery } from "@draftinee/contract/common";
import type { CeremonyTemplate } from "@draftinee/contract/pool-setup";

import type { Queryable } from "#shared/database/connection";
import { executeStatement, queryRows } from "#shared/database/query";
import { createPage, decodeOffsetCursor } from "#shared/http/pagination";

/** Lists the latest ceremony first. */
export async function listTemplates(
  database: Queryable,
  { cursor, limit }: PageQuery,
): Promise<Page<CeremonyTemplate>> {
  const offset = decodeOffsetCursor(cursor);
  const rows = await queryRows<CeremonyTemplate>(
    database,
    `select ceremony, film_year, starts_at, categories from ceremony_templates
     order by ceremony desc limit $1 offset $2`,
    [limit + 1, offset],
  );
  return createPage(rows, limit, () => offset + limit);
}

export async function upsertTemplate(
  database: Queryable,
  { ceremony, filmYear, startsAt, categories }: CeremonyTemplate,
): Promise<void> {
  await executeStatement(
    database,
    `insert into ceremony_templates (ceremony, film_year, starts_at, categories)
     values ($1, $2, $3, $4)
     on conflict (ceremony) do update
     set film_year = excluded.film_year, starts_at = excluded.starts_at,
         categories = excluded.categories`,
    [ceremony, filmYear, startsAt, JSON.stringify(categories)],
  );
}
