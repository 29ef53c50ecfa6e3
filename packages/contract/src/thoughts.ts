import { MAX_THOUGHT_LENGTH, MAX_THOUGHT_LINE_COUNT } from "@draftinee/domain/social";
import { z } from "zod";

import { likeStateSchema } from "./activity";
import { createTextSchema, idSchema, pageQuerySchema, timestampSchema } from "./common";
import { userSummarySchema } from "./users";

export const subjectKeySchema = z.object({
  subjectType: z.enum(["movie", "filmmaker"]),
  subjectId: idSchema,
});
export type SubjectKey = z.infer<typeof subjectKeySchema>;

export const subjectThoughtsQuerySchema = pageQuerySchema.extend(subjectKeySchema.shape);

/** A movie's title and poster, or a filmmaker's name and photo. */
export const thoughtSubjectSchema = z
  .object({ name: z.string(), imageUrl: z.string().nullable() })
  .meta({ id: "ThoughtSubject" });
export type ThoughtSubject = z.infer<typeof thoughtSubjectSchema>;

export const newThoughtSchema = subjectKeySchema.extend({
  id: idSchema.optional(),
  body: createTextSchema(MAX_THOUGHT_LENGTH, "Write your thought").refine(
    (body) => body.split("\n").length <= MAX_THOUGHT_LINE_COUNT,
    `Use ${MAX_THOUGHT_LINE_COUNT} lines or fewer`,
  ),
});
export type NewThought = z.infer<typeof newThoughtSchema>;

export const thoughtSchema = z
  .object({
    id: idSchema,
    userId: idSchema,
    user: userSummarySchema,
    ...subjectKeySchema.shape,
    subject: thoughtSubjectSchema,
    body: z.string(),
    ...likeStateSchema.shape,
    createdAt: timestampSchema,
  })
  .meta({ id: "Thought" });
export type Thought = z.infer<typeof thoughtSchema>;
