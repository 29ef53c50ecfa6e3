import type { League } from "@draftinee/contract/leagues";
import type { UserSummary } from "@draftinee/contract/users";
import { useState, type ReactNode } from "react";

import { UserRow } from "@/features/users/user-row";
import { UserSearchResults } from "@/features/users/user-search-results";
import { useGetLeagueHomeQuery, useInviteLeagueMemberMutation } from "@/shared/api/generated-api";
import { useRouteId } from "@/shared/hooks/use-route-id";
import { Button } from "@/shared/ui/button";
import { QueryView } from "@/shared/ui/query-view";
import { Screen } from "@/shared/ui/screen";
import { SearchField } from "@/shared/ui/search-field";
import { Text } from "@/shared/ui/text";
import { Toolbar } from "@/shared/ui/toolbar";

import { t } from "./translator";

function InviteButton({ league, user }: { league: League; user: UserSummary }): ReactNode {
  const [inviteMember] = useInviteLeagueMemberMutation();
  const { handle } = user;
  const isMember = league.members.some((member) => member.userId === user.id);
  const isInvited = league.invitees.some((invitee) => invitee.id === user.id);

  if (!handle) return null;
  if (isMember || isInvited) {
    return (
      <Text color="textSecondary" variant="caption">
        {t(isMember ? "joined" : "invited")}
      </Text>
    );
  }
  return (
    <Button
      accessibilityLabel={t("invite_member", { name: user.displayName })}
      isCompact
      label={t("invite")}
      onPress={() => inviteMember({ id: league.id, body: { handle } }).unwrap()}
      variant="secondary"
    />
  );
}

export function InviteMemberScreen(): ReactNode {
  const homeQuery = useGetLeagueHomeQuery({ id: useRouteId() });
  const [query, setQuery] = useState("");
  return (
    <Screen title={t("invite_title")}>
      <Toolbar>
        <SearchField label={t("invite_search")} onSearch={setQuery} />
      </Toolbar>
      <QueryView query={homeQuery}>
        {({ league }) => (
          <UserSearchResults
            query={query}
            renderUser={(user) => (
              <UserRow actions={<InviteButton league={league} user={user} />} user={user} />
            )}
          />
        )}
      </QueryView>
    </Screen>
  );
}
