import { PROVIDER_NAMES, SIGN_IN_CODE } from "@draftinee/domain/auth";
import { z } from "zod";

import { currentUserSchema } from "./users";

const emailMessage = "Enter a valid email address";

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, { error: emailMessage, abort: true })
  .check(z.email(emailMessage));

export const codeRequestSchema = z.object({ email: emailSchema });

export const codeVerificationSchema = codeRequestSchema.extend({
  code: z
    .string()
    .overwrite((code) => code.replace(/\D/g, ""))
    .length(SIGN_IN_CODE.length, `Enter the ${SIGN_IN_CODE.length}-digit code`),
  /** Links the Google or Apple identity that was waiting for this address to be verified. */
  linkToken: z.string().optional(),
});
export type CodeVerification = z.infer<typeof codeVerificationSchema>;

export const signInResultSchema = z
  .object({ token: z.string(), user: currentUserSchema })
  .meta({ id: "SignInResult" });
export type SignInResult = z.infer<typeof signInResultSchema>;

export const providerNameSchema = z.enum(PROVIDER_NAMES);
export type ProviderName = z.infer<typeof providerNameSchema>;

export const signInOptionsSchema = z.object({ providers: z.array(providerNameSchema) });

export const socialSignInStartSchema = z.object({
  provider: providerNameSchema,
  /** The base64url SHA-256 hash of the app's `codeVerifier`, as in PKCE. */
  codeChallenge: z.base64url().length(43),
});
export type SocialSignInStart = z.infer<typeof socialSignInStartSchema>;

export const authorizationSchema = z.object({ authorizationUrl: z.string() });

export const socialSignInCompletionSchema = z.object({
  code: z.string(),
  codeVerifier: z.string(),
});
export type SocialSignInCompletion = z.infer<typeof socialSignInCompletionSchema>;

/** With `emailCodeSent`, the provider did not prove the address, so an email code must. */
export const socialSignInResultSchema = z.discriminatedUnion("status", [
  z.object({ status: z.literal("signedIn"), ...signInResultSchema.shape }),
  z.object({ status: z.literal("emailCodeSent"), email: z.string(), linkToken: z.string() }),
]);
export type SocialSignInResult = z.infer<typeof socialSignInResultSchema>;
