import type { FollowSuggestion } from "@draftinee/contract/feed";
import type { ReactNode } from "react";

import { FollowableUserRow } from "@/features/relationships/followable-user-row";
import { Section } from "@/shared/ui/section";

import { t } from "./translator";

type Props = { suggestions: FollowSuggestion[]; onToggleFollow?: () => void };

export function FollowSuggestions({ suggestions, onToggleFollow }: Props): ReactNode {
  if (suggestions.length === 0) return null;
  return (
    <Section title={t("suggestions")}>
      {suggestions.map(({ user, reason }) => (
        <FollowableUserRow
          key={user.id}
          onToggleFollow={onToggleFollow}
          subtitle={t(`reason_${reason}`)}
          user={{ ...user, isFollowing: false }}
        />
      ))}
    </Section>
  );
}
