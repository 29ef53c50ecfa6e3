import { buildBlockedSql } from "#features/relationships/relationships-queries";

/** Returns an SQL condition: the viewer may see the activity of the `users` row `authorAlias`. */
export function buildAuthorVisibleSql(authorAlias: string, viewerIdSql: string): string {
  return `(${authorAlias}.suspended_at is null
    and not ${buildBlockedSql(viewerIdSql, `${authorAlias}.id`)})`;
}
