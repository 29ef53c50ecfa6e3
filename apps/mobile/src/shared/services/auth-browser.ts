/** `codeChallenge` is the base64url SHA-256 hash of the random `codeVerifier`. */
export type ProofKey = { codeVerifier: string; codeChallenge: string };

export type AuthBrowser = {
  createProofKey: () => Promise<ProofKey>;
  /** Resolves with the URL that returned to the app, or null when the user closes the browser. */
  openAuthSession: (authorizationUrl: string) => Promise<string | null>;
};
