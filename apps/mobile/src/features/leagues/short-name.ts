import type { League, LeagueMember } from "@draftinee/contract/leagues";

import { t } from "./translator";

function getFirstName({ user }: LeagueMember): string {
  return user.displayName.replace(/\s.*/, "");
}

/** "You", or the member's first name. A shared first name gets the next initial: "Ada L." */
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
  const initial = /\s(\S)/u.exec(user.displayName)?.[1];
  return isAmbiguous && initial ? `${firstName} ${initial}.` : firstName;
}
