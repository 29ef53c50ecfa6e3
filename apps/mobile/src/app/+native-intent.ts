import { SIGN_IN_RETURN_PATH } from "@draftinee/domain/auth";

/** Android also delivers the sign-in browser's return URL to the router, which must ignore it. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return path.includes(`/${SIGN_IN_RETURN_PATH}?`) ? null : path;
}
