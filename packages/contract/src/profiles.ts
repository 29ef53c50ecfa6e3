import { ACHIEVEMENT_KINDS } from "@draftinee/domain/achievements";
import { PROFILE_IMAGE_KINDS } from "@draftinee/domain/images";
import { z } from "zod";

import { badgeSchema } from "./badges";
import { idSchema } from "./common";
import { profileStatsSchema } from "./journal-stats";
import { movieSummarySchema } from "./movies";
import { userSchema } from "./users";

const achievementSchema = z.object({
  kind: z.enum(ACHIEVEMENT_KINDS),
  progress: z.int(),
  target: z.int(),
});

const recentViewingSchema = z.object({
  id: idSchema,
  movie: movieSummarySchema,
  rating: z.number().nullable(),
});

export const profileSchema = z
  .object({
    ...userSchema.shape,
    /** The movies of `top4`, in the same order. */
    topMovies: z.array(movieSummarySchema),
    /** The latest few journal entries. */
    recentViewings: z.array(recentViewingSchema),
    followerCount: z.int(),
    followingCount: z.int(),
    /** Whether the viewer follows this member. */
    isFollowing: z.boolean(),
    /** Whether this member follows the viewer. */
    isFollower: z.boolean(),
    stats: profileStatsSchema,
    badges: z.array(badgeSchema),
    achievements: z.array(achievementSchema),
  })
  .meta({ id: "Profile" });
export type Profile = z.infer<typeof profileSchema>;

export const imageKindParamsSchema = z.object({ kind: z.enum(PROFILE_IMAGE_KINDS) });

export const imageUploadSchema = z.object({
  file: z.file("Choose a picture").meta({ type: "string", format: "binary" }),
});
