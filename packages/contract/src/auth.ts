import { SIGN_IN_CODE } from "@draftinee/domain/auth";
import { z } from "zod";

import { currentUserSchema } from "./users";

const emailMessage = "Enter a valid email address";

export const codeRequestSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .max(254, { error: emailMessage, abort: true })
    .check(z.email(emailMessage)),
});

export const codeVerificationSchema = codeRequestSchema.extend({
  code: z
    .string()
    .overwrite((code) => code.replace(/\D/g, ""))
    .length(SIGN_IN_CODE.length, `Enter the ${SIGN_IN_CODE.length}-digit code`),
});
export type CodeVerification = z.infer<typeof codeVerificationSchema>;

export const signInResultSchema = z
  .object({ token: z.string(), user: currentUserSchema })
  .meta({ id: "SignInResult" });
export type SignInResult = z.infer<typeof signInResultSchema>;
