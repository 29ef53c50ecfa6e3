import {
  CATEGORY_POINTS,
  MAX_CATEGORY_COUNT,
  MAX_CATEGORY_NAME_LENGTH,
  MAX_NOMINEE_NAME_LENGTH,
  MAX_POOL_NAME_LENGTH,
  NOMINEE_COUNT,
} from "@draftinee/domain/pools";
import { z } from "zod";

import { createPageSchema, createTextSchema, idSchema, timestampSchema } from "./common";

export const PAST_LOCK_TIME_MESSAGE = "Choose a lock time in the future";

const POINTS_MESSAGE = `Choose ${CATEGORY_POINTS.min} to ${CATEGORY_POINTS.max} points`;

function checkDuplicates(items: { id?: string; name: string }[], context: z.RefinementCtx): void {
  const names = new Set<string>();
  const ids = new Set<string | undefined>();
  items.forEach(({ id, name }, index) => {
    if (names.has(name.toLowerCase()) || ids.has(id)) {
      context.addIssue({
        code: "custom",
        path: [index, "name"],
        message: `${name} is listed twice`,
      });
    }
    names.add(name.toLowerCase());
    if (id) ids.add(id);
  });
}

/** In an edit, a category or nominee that is sent with its `id` keeps its picks. */
const categorySetupSchema = z
  .object({
    id: idSchema.optional(),
    name: createTextSchema(MAX_CATEGORY_NAME_LENGTH, "Name this category"),
    points: z
      .int(POINTS_MESSAGE)
      .min(CATEGORY_POINTS.min, POINTS_MESSAGE)
      .max(CATEGORY_POINTS.max, POINTS_MESSAGE),
    nominees: z
      .array(
        z.object({
          id: idSchema.optional(),
          name: createTextSchema(MAX_NOMINEE_NAME_LENGTH, "Name this nominee"),
          movieId: idSchema.nullish(),
        }),
      )
      .min(NOMINEE_COUNT.min, `A category needs at least ${NOMINEE_COUNT.min} nominees`)
      .max(NOMINEE_COUNT.max, `A category holds up to ${NOMINEE_COUNT.max} nominees`)
      .superRefine(checkDuplicates),
  })
  .meta({ id: "CategorySetup" });
export type CategorySetup = z.infer<typeof categorySetupSchema>;

export const poolSetupSchema = z.object({
  name: createTextSchema(MAX_POOL_NAME_LENGTH, "Name your pool"),
  lockAt: timestampSchema,
  categories: z
    .array(categorySetupSchema)
    .min(1, "Add at least one category")
    .max(MAX_CATEGORY_COUNT, `A pool holds up to ${MAX_CATEGORY_COUNT} categories`)
    .superRefine(checkDuplicates),
});
export type PoolSetup = z.infer<typeof poolSetupSchema>;

export const newPoolSchema = poolSetupSchema.extend({ id: idSchema.optional() });
export type NewPool = z.infer<typeof newPoolSchema>;

export const poolUpdateSchema = poolSetupSchema.partial();
export type PoolUpdate = z.infer<typeof poolUpdateSchema>;

const ceremonyTemplateSchema = z
  .object({
    /** The number of the Academy Awards ceremony, such as 99. */
    ceremony: z.int(),
    filmYear: z.int(),
    startsAt: timestampSchema.nullable(),
    categories: z.array(categorySetupSchema),
  })
  .meta({ id: "CeremonyTemplate" });
export type CeremonyTemplate = z.infer<typeof ceremonyTemplateSchema>;

export const ceremonyTemplatePageSchema = createPageSchema(ceremonyTemplateSchema);
