import { SIGN_IN_RETURN_PATH, SIGN_IN_RETURN_URL } from "@draftinee/domain/auth";
import { AuthRequest, makeRedirectUri } from "expo-auth-session";
import { openAuthSessionAsync } from "expo-web-browser";

import type { AuthBrowser } from "@/shared/services/auth-browser";

const redirectUri = makeRedirectUri({ native: SIGN_IN_RETURN_URL, path: SIGN_IN_RETURN_PATH });

export const authBrowser: AuthBrowser = {
  async createProofKey() {
    const request = new AuthRequest({ clientId: "draftinee", redirectUri });
    await request.getAuthRequestConfigAsync();
    const { codeVerifier, codeChallenge } = request;
    if (!codeVerifier || !codeChallenge) throw new Error("AuthRequest generated no codeVerifier");
    return { codeVerifier, codeChallenge };
  },
  async openAuthSession(authorizationUrl) {
    const result = await openAuthSessionAsync(authorizationUrl, redirectUri);
    return result.type === "success" ? result.url : null;
  },
};
