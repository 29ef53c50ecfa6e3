import { z } from "zod";

import { viewerMovieStateSchema } from "./journal";
import { movieSchema } from "./movies";
import { reviewSchema } from "./reviews";
import { movieOwnerSchema } from "./season";
import { thoughtSchema } from "./thoughts";
import { userSummarySchema } from "./users";

const friendRatingSchema = z.object({ user: userSummarySchema, rating: z.number() });
export type FriendRating = z.infer<typeof friendRatingSchema>;

/** A `Movie` with everything that its screen shows to the requesting user. */
export const movieDetailSchema = z
  .object({
    ...movieSchema.shape,
    viewerState: viewerMovieStateSchema,
    isOnWatchlist: z.boolean(),
    friendRatings: z.array(friendRatingSchema),
    /** A few: the latest by the user and by friends, then the latest by anyone. */
    reviews: z.array(reviewSchema),
    /** The latest few. */
    thoughts: z.array(thoughtSchema),
    owners: z.array(movieOwnerSchema),
  })
  .meta({ id: "MovieDetail" });
export type MovieDetail = z.infer<typeof movieDetailSchema>;
