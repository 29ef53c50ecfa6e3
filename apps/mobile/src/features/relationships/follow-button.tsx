import type { FollowableUser } from "@draftinee/contract/relationships";
import { useRecyclingState } from "@shopify/flash-list";
import type { ReactNode } from "react";

import { useFollowUserMutation, useUnfollowUserMutation } from "@/shared/api/generated-api";
import { useCurrentUser } from "@/shared/session/use-current-user";
import { Button } from "@/shared/ui/button";

import { t } from "./translator";

export type FollowButtonProps = { user: FollowableUser; onToggleFollow?: () => void };

/** Renders nothing for the signed-in user. */
export function FollowButton({ user, onToggleFollow }: FollowButtonProps): ReactNode {
  const currentUser = useCurrentUser();
  const [followUser] = useFollowUserMutation();
  const [unfollowUser] = useUnfollowUserMutation();
  // The result of a press shows until a refetch changes `user`.
  const [isFollowing, setIsFollowing] = useRecyclingState(user.isFollowing, [user.isFollowing]);
  if (user.id === currentUser.id) return null;

  async function toggleFollow(): Promise<void> {
    onToggleFollow?.();
    await (isFollowing ? unfollowUser : followUser)({ id: user.id }).unwrap();
    setIsFollowing(!isFollowing);
  }

  const textKey = isFollowing ? "following" : "follow";
  return (
    <Button
      accessibilityLabel={t(`${textKey}_member`, { name: user.displayName })}
      isCompact
      label={t(textKey)}
      onPress={toggleFollow}
      variant={isFollowing ? "secondary" : "primary"}
    />
  );
}
