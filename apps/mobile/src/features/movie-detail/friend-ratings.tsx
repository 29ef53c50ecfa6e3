import type { FriendRating } from "@draftinee/contract/movie-detail";
import { useState, type ReactNode } from "react";

import { Avatar } from "@/features/users/avatar";
import { UserRow } from "@/features/users/user-row";
import { Button } from "@/shared/ui/button";
import { Section } from "@/shared/ui/section";
import { StarRating } from "@/shared/ui/star-rating";

import { t } from "./translator";

const COLLAPSED_ROW_COUNT = 5;

export function FriendRatings({ ratings }: { ratings: FriendRating[] }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  if (ratings.length === 0) return null;

  const visibleRatings = isExpanded ? ratings : ratings.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <Section title={t("friends")}>
      {visibleRatings.map(({ user, rating }) => (
        <UserRow
          key={user.id}
          leading={<Avatar size={32} user={user} />}
          subtitle={null}
          trailing={<StarRating rating={rating} />}
          user={user}
        />
      ))}
      {visibleRatings.length < ratings.length && (
        <Button
          label={t("all_friends", { friendCount: ratings.length })}
          onPress={() => setIsExpanded(true)}
          variant="text"
        />
      )}
    </Section>
  );
}
