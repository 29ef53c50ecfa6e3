import type { CurrentUser } from "@draftinee/contract/users";
import { shallowEqual, useSelector } from "react-redux";

import { selectUser } from "./session-slice";

/** For signed-in screens. A screen that is closing after sign-out keeps its last user. */
export function useCurrentUser(): CurrentUser {
  const user = useSelector(selectUser, (previous, next) => !next || shallowEqual(previous, next));
  if (!user) throw new Error("useCurrentUser was called with no signed-in user");
  return user;
}
