import { space } from "@draftinee/design-tokens";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useListLeaguesPagesInfiniteQuery } from "@/shared/api/generated-api";
import { Button } from "@/shared/ui/button";
import { EmptyState } from "@/shared/ui/empty-state";
import { PagedList } from "@/shared/ui/paged-list";
import { Section } from "@/shared/ui/section";
import { TabFooter } from "@/shared/ui/tab-footer";

import { InviteRow } from "./invite-row";
import { LeagueRow } from "./league-row";
import { t } from "./translator";

export function LeagueList(): ReactNode {
  const leaguesQuery = useListLeaguesPagesInfiniteQuery({});
  const { invites = [], items = [] } = leaguesQuery.data?.pages[0] ?? {};
  const invitesHeader = (
    <View style={styles.header}>
      <Section title={t("invites")}>
        {invites.map((invite) => (
          <InviteRow invite={invite} key={invite.leagueId} />
        ))}
      </Section>
      {items.length > 0 && <Section title={t("own_leagues")} />}
    </View>
  );

  return (
    <>
      <PagedList
        keyExtractor={(league) => league.id}
        ListEmptyComponent={
          <EmptyState illustration="seats" message={t("empty_message")} title={t("empty_title")} />
        }
        ListHeaderComponent={invites.length > 0 ? invitesHeader : null}
        query={leaguesQuery}
        renderItem={({ item }) => <LeagueRow league={item} />}
      />
      <TabFooter>
        <Button
          label={t("join_by_code")}
          onPress={() => router.navigate("/leagues/join")}
          variant="secondary"
        />
        <Button label={t("create")} onPress={() => router.navigate("/leagues/new")} />
      </TabFooter>
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: space[3] },
});
