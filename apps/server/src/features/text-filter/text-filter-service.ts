import { normalizeSearchText } from "@draftinee/domain/search-text";

import type { Queryable } from "#shared/database/connection";
import { BadRequestError } from "#shared/http/errors";

import { findBlockedTerm } from "./blocked-term-queries";

/** Refuses `texts` that contain a term which the operator has blocked. Call it on public text. */
export async function requireAllowedText(
  database: Queryable,
  ...texts: (string | undefined)[]
): Promise<void> {
  const match = await findBlockedTerm(database, normalizeSearchText(texts.join(" ")));
  if (match) throw new BadRequestError(`Our house rules don't allow “${match.term}”`);
}
