import type { FollowSuggestion } from "@draftinee/contract/feed";
import type { ReactNode } from "react";

import { FollowButton } from "@/features/relationships/follow-button";
import { UserRow } from "@/features/users/user-row";
import { Section } from "@/shared/ui/section";

import { t } from "./translator";

export function FollowSuggestions({ suggestions }: { suggestions: FollowSuggestion[] }): ReactNode {
  return (
    <Section title={t("suggestions")}>
      {suggestions.map(({ user, reason }) => (
        <UserRow
          actions={<FollowButton isFollowing={false} userId={user.id} />}
          key={user.id}
          subtitle={t(`reason_${reason}`)}
          user={user}
        />
      ))}
    </Section>
  );
}
