import { z } from "zod";

import { idSchema } from "./common";

/** Identifies what a member did. `verb` names the table of `objectId`. */
export const activityKeySchema = z.object({
  verb: z.enum(["logged", "rated", "reviewed", "thought", "listed"]),
  objectId: idSchema,
});
export type ActivityKey = z.infer<typeof activityKeySchema>;
export type ActivityVerb = ActivityKey["verb"];

/** `isLiked` is whether the requesting user likes the object. */
export const likeStateSchema = z.object({ likeCount: z.int(), isLiked: z.boolean() });
export type LikeState = z.infer<typeof likeStateSchema>;
