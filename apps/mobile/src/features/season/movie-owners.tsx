import type { MovieOwner } from "@draftinee/contract/season";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { UserRow } from "@/features/users/user-row";
import { useCurrentUser } from "@/shared/session/use-current-user";
import { Section } from "@/shared/ui/section";

import { t } from "./translator";

export function MovieOwners({ owners }: { owners: MovieOwner[] }): ReactNode {
  const userId = useCurrentUser().id;
  if (owners.length === 0) return null;
  return (
    <Section title={t("owners")}>
      {owners.map(({ leagueId, leagueName, user }) => (
        <UserRow
          key={leagueId}
          onPress={() => router.navigate(`/leagues/${leagueId}`)}
          subtitle={leagueName}
          title={t(user.id === userId ? "owner_you" : "owner_member", { name: user.displayName })}
          user={user}
        />
      ))}
    </Section>
  );
}
