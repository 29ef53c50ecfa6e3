import type { CurrentUser } from "@draftinee/contract/users";
import type { BrowserContextOptions } from "@playwright/test";

import type { Preview } from "./preview";

/** Returns the redux-persist record of a slice. */
function serializeSlice(state: object): string {
  const fields = Object.entries({ ...state, _persist: { version: 1, rehydrated: true } });
  return JSON.stringify(
    Object.fromEntries(fields.map(([key, value]) => [key, JSON.stringify(value)])),
  );
}

/** Describes a phone on which `user` is signed in. With no user, it is signed out. */
export function buildContextOptions(
  { previewUrl, apiUrl }: Pick<Preview, "previewUrl" | "apiUrl">,
  user?: CurrentUser & { token: string },
): BrowserContextOptions {
  const items = {
    apiUrl,
    // With "system", a screenshot changes theme through the emulated color scheme.
    "persist:theme": serializeSlice({ preference: "system" }),
    ...(user && { token: user.token, "persist:session": serializeSlice({ user }) }),
  };
  const localStorage = Object.entries(items).map(([name, value]) => ({ name, value }));
  return {
    baseURL: previewUrl,
    colorScheme: "dark",
    locale: "en-US",
    viewport: { width: 390, height: 844 },
    storageState: { cookies: [], origins: [{ origin: previewUrl, localStorage }] },
  };
}
