import type { League, LeagueMember } from "@draftinee/contract/leagues";

import { t } from "./translator";

function getFirstName({ user }: LeagueMember): string {
  return user.displayName.replace(/\s.*/, "");
}

/** "You", or the member's first name, or their handle when another member has that first name. */
export function getShortName(
  { members }: League,
  member: LeagueMember,
  currentUserId: string,
): string {
  const { user, isFormer } = member;
  if (user.id === currentUserId) return t("you");
  if (isFormer) return user.displayName;

  const firstName = getFirstName(member);
  const isAmbiguous = members.filter((other) => getFirstName(other) === firstName).length > 1;
  return isAmbiguous ? `@${user.handle}` : firstName;
}
