import { z } from "zod";

import { idSchema, timestampSchema } from "./common";

export const badgeSchema = z
  .object({
    id: idSchema,
    userId: idSchema,
    kind: z.enum(["league_champion", "sharp_eye", "perfect_ballot", "pool_champion"]),
    /** The league or pool in which it was earned. */
    sourceId: idSchema,
    /** Shown under the badge's name, such as the name of the league. */
    detail: z.string(),
    earnedAt: timestampSchema,
  })
  .meta({ id: "Badge" });
export type Badge = z.infer<typeof badgeSchema>;
