import { router, useGlobalSearchParams, usePathname, useSegments } from "expo-router";
import { useEffect, useRef } from "react";
import { useSelector } from "react-redux";

import { selectSessionStage, selectUser } from "@/shared/session/session-slice";

/** Returns the current route's path and query, or undefined if it needs no member. */
function useMemberPath(): string | undefined {
  const segments: string[] = useSegments();
  const pathname = usePathname();
  const params = useGlobalSearchParams<Record<string, string>>();
  if (segments[0] !== "(member)") return undefined;
  if (pathname === "/") return pathname;
  const queryEntries = Object.entries(params).filter(([name]) => !segments.includes(`[${name}]`));
  return queryEntries.length > 0 ? `${pathname}?${new URLSearchParams(queryEntries)}` : pathname;
}

/**
 * After sign-in and Profile setup, opens the member route that the root stack's guard refused:
 * a link opened while signed out, or the screen on which the token expired.
 */
export function PendingLink(): null {
  const isMember = useSelector(selectSessionStage) === "member";
  const hasUser = useSelector(selectUser) !== null;
  const memberPath = useMemberPath();
  const refusedPath = useRef<string>(undefined);
  const shownPath = useRef<string>(undefined);

  // Home is ignored, since the guard passes through it on the way to Sign-in.
  useEffect(() => {
    if (!isMember && memberPath && memberPath !== "/") refusedPath.current = memberPath;
  }, [isMember, memberPath]);

  // The screen on which the user signed out is not reopened. An expired token keeps the user.
  useEffect(() => {
    if (!hasUser && refusedPath.current === shownPath.current) refusedPath.current = undefined;
  }, [hasUser]);

  // Waits for the guard's own redirect to Home, which would replace an earlier navigation.
  useEffect(() => {
    if (!isMember || !memberPath) return;
    const path = refusedPath.current;
    refusedPath.current = undefined;
    shownPath.current = memberPath;
    if (path && path !== memberPath) router.navigate(path);
  }, [isMember, memberPath]);
  return null;
}
