import { HANDLE_LENGTH, MAX_DISPLAY_NAME_LENGTH } from "@draftinee/domain/users";
import { z } from "zod";

import { createTextSchema, idSchema, timestampSchema } from "./common";

const handleLengthMessage = `Use ${HANDLE_LENGTH.min} to ${HANDLE_LENGTH.max} characters`;

export const handleSchema = z
  .string()
  .overwrite((handle) => handle.trim().replace(/^@/, "").toLowerCase())
  .min(HANDLE_LENGTH.min, handleLengthMessage)
  .max(HANDLE_LENGTH.max, handleLengthMessage)
  .regex(/^[a-z0-9_]*$/, "Use only letters, numbers and underscores");

/** `handle` is null for a former member. `photoUrl` is relative to the API's address. */
export const userSummarySchema = z
  .object({
    id: idSchema,
    handle: z.string().nullable(),
    displayName: z.string(),
    photoUrl: z.string().nullable(),
  })
  .meta({ id: "UserSummary" });
export type UserSummary = z.infer<typeof userSummarySchema>;

/** The signed-in user. `handle` is null until Profile setup is complete. */
export const currentUserSchema = z
  .object({ ...userSummarySchema.shape, email: z.string().nullable(), createdAt: timestampSchema })
  .meta({ id: "CurrentUser" });
export type CurrentUser = z.infer<typeof currentUserSchema>;

export const profileSetupSchema = z.object({
  handle: handleSchema,
  displayName: createTextSchema(MAX_DISPLAY_NAME_LENGTH, "Enter your name"),
});

export const userUpdateSchema = profileSetupSchema.partial();
export type UserUpdate = z.infer<typeof userUpdateSchema>;
