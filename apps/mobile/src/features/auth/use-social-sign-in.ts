import type { ProviderName } from "@draftinee/contract/auth";
import { router } from "expo-router";

import {
  useCompleteSocialSignInMutation,
  useStartSocialSignInMutation,
} from "@/shared/api/generated-api";
import { useRuntime } from "@/shared/runtime/runtime";
import { startSession } from "@/shared/session/session";
import { showToast } from "@/shared/ui/toast";

import { t } from "./translator";

const SHARED_RESULT = { fixedCacheKey: "social-sign-in" };

/** Returns a function that signs in through the provider's page in the system browser. */
export function useSocialSignIn(): (provider: ProviderName) => Promise<void> {
  const runtime = useRuntime();
  const [startSocialSignIn] = useStartSocialSignInMutation();
  const [completeSocialSignIn] = useCompleteSocialSignInMutation(SHARED_RESULT);

  return async (provider) => {
    const { authBrowser } = runtime.services;
    const { codeVerifier, codeChallenge } = await authBrowser.createProofKey();
    const start = await startSocialSignIn({ body: { provider, codeChallenge } }).unwrap();
    const returnUrl = await authBrowser.openAuthSession(start.authorizationUrl);
    if (!returnUrl) return;

    const { searchParams } = new URL(returnUrl);
    if (searchParams.get("error") === "cancelled") return;
    const code = searchParams.get("code");
    if (!code) return showToast(t("social_sign_in_failed"), "error");

    const result = await completeSocialSignIn({ body: { code, codeVerifier } }).unwrap();
    if (result.status === "signedIn") {
      await startSession(runtime, { token: result.token, user: result.user });
    } else {
      router.navigate({ pathname: "/verify-code", params: { email: result.email } });
    }
  };
}

/**
 * Returns the token of the identity that waits for the code sent to `email`. It is not a route
 * parameter, since a crafted link could then attach another person's identity to the account.
 */
export function useLinkToken(email: string): string | undefined {
  const [, { data }] = useCompleteSocialSignInMutation(SHARED_RESULT);
  return data?.status === "emailCodeSent" && data.email === email ? data.linkToken : undefined;
}
