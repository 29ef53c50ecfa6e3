import { INVITE_CODE_LENGTH } from "@draftinee/domain/invite-codes";
import { MAX_SEARCH_QUERY_LENGTH } from "@draftinee/domain/search-text";
import { z } from "zod";

const DEFAULT_PAGE_SIZE = 30;
export const MAX_PAGE_SIZE = 100;

/** Lowercased, so that an id compares equal to PostgreSQL's text form of it. */
export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const dateSchema = z.iso.date("Choose a date");
export const timestampSchema = z.iso.datetime({ offset: true, error: "Choose a date and time" });
export const errorSchema = z.object({ error: z.string() }).meta({ id: "Refusal" });

export const pageQuerySchema = z.object({
  cursor: z.string().max(1000).optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export const searchQuerySchema = pageQuerySchema.extend({
  query: z.string().max(MAX_SEARCH_QUERY_LENGTH, "That search is too long").default(""),
});
export type SearchQuery = z.infer<typeof searchQuerySchema>;

export type Page<Item> = { items: Item[]; nextCursor: string | null };

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** Returns a schema for trimmed text of 1 to `maxLength` characters. */
export function createTextSchema(maxLength: number, emptyMessage: string): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, emptyMessage)
    .max(maxLength, `Use ${maxLength} characters or fewer`);
}

export const joinRequestSchema = z.object({
  inviteCode: z
    .string()
    .overwrite((code) => code.replace(/[\s-]/g, "").toUpperCase())
    .length(INVITE_CODE_LENGTH, `An invite code has ${INVITE_CODE_LENGTH} characters`),
});
