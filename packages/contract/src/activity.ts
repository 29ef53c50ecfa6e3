import { z } from "zod";

import { idSchema } from "./common";

/** Identifies what a member did. `verb` names the table of `objectId`. */
export const activityKeySchema = z.object({
  verb: z.enum(["logged", "rated", "reviewed", "thought", "listed"]),
  objectId: idSchema,
});
export type ActivityKey = z.infer<typeof activityKeySchema>;
