import { z } from "zod";

import { userSummarySchema } from "./users";

/** A row of a member list. `isFollowing` is whether the viewer follows this member. */
export const followableUserSchema = z
  .object({ ...userSummarySchema.shape, isFollowing: z.boolean() })
  .meta({ id: "FollowableUser" });
export type FollowableUser = z.infer<typeof followableUserSchema>;
