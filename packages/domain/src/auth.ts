export const SIGN_IN_CODE = { length: 6, lifetimeMinutes: 10, maxAttempts: 5 } as const;

/** In the order of their buttons. */
export const PROVIDER_NAMES = ["apple", "google"] as const;

/** Where the server sends the browser after a Google or Apple sign-in. */
export const SIGN_IN_RETURN_PATH = "sign-in";
export const SIGN_IN_RETURN_URL = `draftinee://${SIGN_IN_RETURN_PATH}`;
