import { MAX_REVIEW_LENGTH, REPLY_POLICIES } from "@draftinee/domain/social";
import { z } from "zod";

import { createTextSchema } from "./common";

const contentFields = {
  body: createTextSchema(MAX_REVIEW_LENGTH, "Write your review"),
  spoiler: z.boolean(),
  replyPolicy: z.enum(REPLY_POLICIES),
};

export const reviewContentSchema = z.object({
  ...contentFields,
  spoiler: contentFields.spoiler.default(false),
  replyPolicy: contentFields.replyPolicy.default("everyone"),
});
export type ReviewContent = z.infer<typeof reviewContentSchema>;
