export const APP_SCHEME = "draftinee";

/** The production app's bundle identifier and package name. */
export const APP_ID = "app.draftinee";

/** Public links have their own prefix, so that they cannot collide with an API route. */
export const SHARE_PATH_PREFIX = "/s/";

/** A link's value is a list's slug, a league's or pool's invite code, or else an id. */
export type LinkKind = "lists" | "leagues" | "pools" | "movies" | "reviews" | "users";

export function buildShareUrl(origin: string, kind: LinkKind, value: string): string {
  return `${origin}${SHARE_PATH_PREFIX}${kind}/${encodeURIComponent(value)}`;
}

/** Returns the URL that opens the app's route `path`, which starts with a slash. */
export function buildAppUrl(path: string): string {
  return `${APP_SCHEME}:/${path}`;
}
