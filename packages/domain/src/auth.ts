export const SIGN_IN_CODE = { length: 6, lifetimeMinutes: 10, maxAttempts: 5 } as const;
