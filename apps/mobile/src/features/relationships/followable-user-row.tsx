import type { FollowableUser } from "@draftinee/contract/relationships";
import type { ReactNode } from "react";

import { UserRow } from "@/features/users/user-row";

import { FollowButton } from "./follow-button";

export function FollowableUserRow({ user }: { user: FollowableUser }): ReactNode {
  // The key resets the button's busy state when the list recycles the row.
  return (
    <UserRow
      actions={<FollowButton isFollowing={user.isFollowing} key={user.id} userId={user.id} />}
      user={user}
    />
  );
}
