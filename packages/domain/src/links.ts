const APP_SCHEME = "draftinee";

/** A link's value is a list's slug, a league's or pool's invite code, or else an id. */
export type LinkKind = "lists" | "leagues" | "pools" | "movies" | "reviews" | "users";

/** Public links start with `/s/`, so that they cannot collide with an API route. */
export function buildShareUrl(origin: string, kind: LinkKind, value: string): string {
  return `${origin}/s/${kind}/${encodeURIComponent(value)}`;
}

/** Returns the URL that opens the app's route `path`, which starts with a slash. */
export function buildAppUrl(path: string): string {
  return `${APP_SCHEME}:/${path}`;
}
