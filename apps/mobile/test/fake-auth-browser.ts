import type { AuthBrowser } from "@/shared/services/auth-browser";

export function createFakeAuthBrowser(): AuthBrowser {
  return {
    createProofKey: async () => ({ codeVerifier: "verifier", codeChallenge: "challenge" }),
    openAuthSession: jest.fn(async () => null),
  };
}
