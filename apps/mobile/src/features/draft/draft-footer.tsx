import type { Draft } from "@draftinee/contract/draft";
import type { MovieSummary } from "@draftinee/contract/movies";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { useCurrentUser } from "@/shared/session/use-current-user";
import { Button } from "@/shared/ui/button";
import { Footer } from "@/shared/ui/footer";

import { PickButton } from "./picking/pick-button";
import { StartButton } from "./start-button";
import { t } from "./translator";

type Props = { draft: Draft; isLive: boolean; selectedMovie: MovieSummary | undefined };

export function DraftFooter({ draft, isLive, selectedMovie }: Props): ReactNode {
  const { league, clock } = draft;
  const isCommissioner = useCurrentUser().id === league.commissionerId;

  if (clock) {
    return (
      <Footer>
        <PickButton clock={clock} isLive={isLive} leagueId={league.id} movie={selectedMovie} />
      </Footer>
    );
  }
  if (league.state === "setup") {
    return (
      isCommissioner && (
        <Footer>
          <StartButton draft={draft} />
        </Footer>
      )
    );
  }
  return (
    <Footer>
      <Button
        label={t("see_standings")}
        onPress={() => router.dismissTo(`/leagues/${league.id}`)}
      />
    </Footer>
  );
}
