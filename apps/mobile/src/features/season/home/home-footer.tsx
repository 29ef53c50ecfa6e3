import type { LeagueHome } from "@draftinee/contract/season";
import { router, type Href } from "expo-router";
import type { ReactNode } from "react";

import { useAcceptLeagueInviteMutation } from "@/shared/api/generated-api";
import { useCurrentUser } from "@/shared/session/use-current-user";
import { Button } from "@/shared/ui/button";
import { Footer } from "@/shared/ui/footer";

import { t } from "../translator";
import { useCloseSeason } from "../use-close-season";
import type { HomeTab } from "./home-tabs";

type Props = { home: LeagueHome; tab: HomeTab; managerId: string };
type MainAction = { label: string; onPress: () => unknown };

function createLinkAction(label: string, href: Href): MainAction {
  return { label, onPress: () => router.navigate(href) };
}

function useMainAction({ home, tab, managerId }: Props): MainAction | undefined {
  const { league, daysLeft, nextSeason } = home;
  const userId = useCurrentUser().id;
  const closeSeason = useCloseSeason(league.id);
  const [acceptInvite] = useAcceptLeagueInviteMutation();
  const isCommissioner = league.commissionerId === userId;

  async function joinLeague(id: string): Promise<void> {
    await acceptInvite({ id }).unwrap();
    router.navigate(`/leagues/${id}`);
  }

  switch (league.state) {
    case "setup":
    case "drafting":
      return createLinkAction(t("open_draft"), `/leagues/${league.id}/draft`);
    case "active":
      if (tab === "trades" || (tab === "rosters" && managerId !== userId)) {
        return createLinkAction(
          t("propose_trade"),
          `/leagues/${league.id}/new-trade?partnerId=${managerId}`,
        );
      }
      return isCommissioner && daysLeft === 0
        ? { label: t("close"), onPress: closeSeason }
        : undefined;
    case "complete":
      if (nextSeason?.isJoined) {
        return createLinkAction(t("open_next_season"), `/leagues/${nextSeason.leagueId}`);
      }
      if (nextSeason) {
        return { label: t("join_next_season"), onPress: () => joinLeague(nextSeason.leagueId) };
      }
      if (!isCommissioner) return undefined;
      return createLinkAction(t("start_next_season"), `/leagues/${league.id}/next-season`);
  }
}

export function HomeFooter(props: Props): ReactNode {
  const action = useMainAction(props);
  if (!action) return null;
  return (
    <Footer>
      <Button {...action} />
    </Footer>
  );
}
