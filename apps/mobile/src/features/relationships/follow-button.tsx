import type { ReactNode } from "react";

import { useFollowUserMutation, useUnfollowUserMutation } from "@/shared/api/generated-api";
import { useCurrentUser } from "@/shared/session/use-current-user";
import { Button } from "@/shared/ui/button";

import { t } from "./translator";

type Props = {
  userId: string;
  /** From a query with the `relationships` cache tag, which a press refetches. */
  isFollowing: boolean;
};

/** Renders nothing for the signed-in user. */
export function FollowButton({ userId, isFollowing }: Props): ReactNode {
  const currentUser = useCurrentUser();
  const [followUser] = useFollowUserMutation();
  const [unfollowUser] = useUnfollowUserMutation();
  if (userId === currentUser.id) return null;

  const toggleFollow = isFollowing ? unfollowUser : followUser;
  return (
    <Button
      isCompact
      label={t(isFollowing ? "following" : "follow")}
      onPress={() => toggleFollow({ id: userId }).unwrap()}
      variant={isFollowing ? "secondary" : "primary"}
    />
  );
}
