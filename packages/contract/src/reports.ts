import { MAX_REPORT_DETAILS_LENGTH, REPORT_REASONS } from "@draftinee/domain/reports";
import { z } from "zod";

import { idSchema } from "./common";

export const reportContentSchema = z.object({
  reason: z.enum(REPORT_REASONS, "Choose a reason"),
  details: z
    .string()
    .trim()
    .max(MAX_REPORT_DETAILS_LENGTH, `Use ${MAX_REPORT_DETAILS_LENGTH} characters or fewer`)
    .default(""),
});

export const newReportSchema = reportContentSchema.extend({
  id: idSchema.optional(),
  /** The `targetType` of a feature's `reportableContent`, such as "user" or "review". */
  targetType: z.string(),
  targetId: idSchema,
});
export type NewReport = z.infer<typeof newReportSchema>;
