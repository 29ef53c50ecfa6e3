import type { League } from "@draftinee/contract/leagues";
import type { UserSummary } from "@draftinee/contract/users";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { UserRow } from "@/features/users/user-row";
import { formatDate, formatDateTime, joinDetails } from "@/shared/i18n/format";
import { useCurrentUser } from "@/shared/session/use-current-user";
import { Button } from "@/shared/ui/button";
import { Section } from "@/shared/ui/section";
import { Text } from "@/shared/ui/text";

import { InviteCodeCard } from "./invite-code-card";
import { StartFailureNotice } from "./start-failure-notice";
import { t } from "./translator";

function LobbyRow({ user, status }: { user: UserSummary; status?: string }): ReactNode {
  const isCurrentUser = useCurrentUser().id === user.id;
  return (
    <UserRow
      onPress={undefined}
      subtitle={joinDetails(`@${user.handle}`, status)}
      title={isCurrentUser ? t("you") : user.displayName}
      titleColor={isCurrentUser ? "accent" : undefined}
      user={user}
    />
  );
}

/** League home's content before the draft. */
export function LeagueLobby({ league }: { league: League }): ReactNode {
  const { members, invitees, teamCount } = league;
  const isCommissioner = useCurrentUser().id === league.commissionerId;
  return (
    <>
      <StartFailureNotice league={league} />
      {isCommissioner && league.startFailure !== null && (
        <Button
          isCompact
          label={t("edit_title")}
          onPress={() => router.navigate(`/leagues/${league.id}/setup`)}
          variant="secondary"
        />
      )}
      {members.length < teamCount && <InviteCodeCard league={league} />}
      <View>
        {!league.startFailure && (
          <Text variant="heading">
            {t("drafts_at", { draftAt: formatDateTime(league.draftAt) })}
          </Text>
        )}
        <Text color="textSecondary" variant="caption">
          {t("setup_summary", {
            rounds: league.rounds,
            pickTimerSec: league.pickTimerSec,
            windowStart: formatDate(league.windowStart),
            windowEnd: formatDate(league.windowEnd),
          })}
        </Text>
      </View>
      <Section title={t("team_count", { memberCount: members.length, teamCount })}>
        {members.map(({ user }) => (
          <LobbyRow
            key={user.id}
            status={user.id === league.commissionerId ? t("commissioner") : undefined}
            user={user}
          />
        ))}
        {invitees.map((user) => (
          <LobbyRow key={user.id} status={t("invited")} user={user} />
        ))}
      </Section>
    </>
  );
}
