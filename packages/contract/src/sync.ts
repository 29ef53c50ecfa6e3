import { z } from "zod";

import { timestampSchema } from "./common";

/** When the user made an edit, which may be long before it arrives. The default is its arrival. */
export const editedAtSchema = timestampSchema
  .refine((timestamp) => Date.parse(timestamp) >= 0, "Check your phone's date and time")
  .optional();

export const editTimeSchema = z.object({ editedAt: editedAtSchema });
