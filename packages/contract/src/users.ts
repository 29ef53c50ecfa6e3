import {
  HANDLE_LENGTH,
  MAX_BIO_LENGTH,
  MAX_DISPLAY_NAME_LENGTH,
  MAX_LOGLINE_LENGTH,
  MAX_TOP_MOVIE_COUNT,
  normalizeHandle,
} from "@draftinee/domain/users";
import { z } from "zod";

import { createTextSchema, idSchema, timestampSchema } from "./common";

const handleLengthMessage = `Use ${HANDLE_LENGTH.min} to ${HANDLE_LENGTH.max} characters`;

export const handleSchema = z
  .string()
  .overwrite(normalizeHandle)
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

export const userSchema = z.object({
  ...userSummarySchema.shape,
  bio: z.string(),
  logline: z.string(),
  bannerUrl: z.string().nullable(),
  top4: z.array(idSchema),
  createdAt: timestampSchema,
});

/** The signed-in user. `handle` is null until Profile setup is complete. */
export const currentUserSchema = z
  .object({ ...userSchema.shape, email: z.string().nullable() })
  .meta({ id: "CurrentUser" });
export type CurrentUser = z.infer<typeof currentUserSchema>;

export const profileSetupSchema = z.object({
  handle: handleSchema,
  displayName: createTextSchema(MAX_DISPLAY_NAME_LENGTH, "Enter your name"),
});

export const profileTextSchema = profileSetupSchema.extend({
  logline: z
    .string()
    .trim()
    .max(MAX_LOGLINE_LENGTH, `Use ${MAX_LOGLINE_LENGTH} characters or fewer`),
  bio: z.string().trim().max(MAX_BIO_LENGTH, `Use ${MAX_BIO_LENGTH} characters or fewer`),
});

const top4Schema = z
  .array(idSchema)
  .max(MAX_TOP_MOVIE_COUNT, `Choose up to ${MAX_TOP_MOVIE_COUNT} films`)
  .refine((movieIds) => new Set(movieIds).size === movieIds.length, "Choose each film only once");

export const userUpdateSchema = profileTextSchema.extend({ top4: top4Schema }).partial();
export type UserUpdate = z.infer<typeof userUpdateSchema>;
