import type { ProviderName } from "@draftinee/contract/auth";

export type AuthorizationRequest = { state: string; nonce: string; redirectUri: string };

/** `userField` is the callback's `user` parameter, which only Apple sends. */
export type CodeExchange = { code: string; nonce: string; redirectUri: string; userField?: string };

export type ProviderIdentity = {
  subject: string;
  email: string | null;
  /** Whether the provider proves that this person owns `email` now. */
  isEmailVerified: boolean;
  name?: string;
  /** Present when the provider requires revocation on account deletion. */
  refreshToken?: string;
};

export interface IdentityProvider {
  buildAuthorizationUrl(request: AuthorizationRequest): string;
  /** Rejects unless the provider answers with a valid ID token. */
  exchangeCode(exchange: CodeExchange): Promise<ProviderIdentity>;
  revokeToken?(refreshToken: string): Promise<void>;
}

export type SocialSignIn = {
  providers: Partial<Record<ProviderName, IdentityProvider>>;
  /** The URL that returns the browser to the app. A request can never choose it. */
  returnUrl: string;
};
