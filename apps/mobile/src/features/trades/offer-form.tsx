import type { LeagueHome } from "@draftinee/contract/season";
import {
  tradeTermsSchema,
  UNEVEN_TRADE_MESSAGE,
  type TradeTerms,
} from "@draftinee/contract/trades";
import { violatesEvenTrades } from "@draftinee/domain/trades";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";

import { useDiscardGuard } from "@/shared/forms/use-discard-guard";
import { useClientId } from "@/shared/hooks/use-client-id";
import { useCurrentUser } from "@/shared/session/use-current-user";
import { Button } from "@/shared/ui/button";
import { Footer } from "@/shared/ui/footer";
import { ScrollContent } from "@/shared/ui/scroll-content";
import { SegmentedControl } from "@/shared/ui/segmented-control";
import { Toolbar } from "@/shared/ui/toolbar";

import { MovieChecklist } from "./movie-checklist";
import { TradeImpact } from "./trade-impact";
import { t } from "./translator";
import { useMovieSelection } from "./use-movie-selection";

const SIDES = ["give", "get"] as const;

type Side = (typeof SIDES)[number];

type Props = {
  home: LeagueHome;
  partnerId: string;
  initialTerms?: TradeTerms;
  header?: ReactNode;
  submitLabel: string;
  sendOffer: (terms: TradeTerms) => Promise<unknown>;
};

function formatSideLabel(side: Side, terms: TradeTerms): string {
  const label = t(`you_${side}`);
  const count = terms[side].length;
  return count > 0 ? t("side_with_count", { label, count }) : label;
}

function findTermsError({ league }: LeagueHome, terms: TradeTerms): string | undefined {
  const { error } = tradeTermsSchema.safeParse(terms);
  if (error) return error.issues[0]?.message;
  return violatesEvenTrades(league, terms) ? UNEVEN_TRADE_MESSAGE : undefined;
}

export function OfferForm({
  home,
  partnerId,
  initialTerms,
  header,
  submitLabel,
  sendOffer,
}: Props): ReactNode {
  const userId = useCurrentUser().id;
  const id = useClientId();
  const ownSelection = useMovieSelection(home.rosterEntries, userId, initialTerms?.give);
  const partnerSelection = useMovieSelection(home.rosterEntries, partnerId, initialTerms?.get);
  const [side, setSide] = useState<Side>("give");
  const [isSent, setIsSent] = useState(false);
  useDiscardGuard({
    hasUnsavedInput: ownSelection.isChanged || partnerSelection.isChanged,
    isSaved: isSent,
    onSaved: () => router.replace(`/trades/${id}`),
  });

  const giveMovies = ownSelection.selectedMovies;
  const getMovies = partnerSelection.selectedMovies;
  const terms = {
    id,
    give: giveMovies.map((movie) => movie.id),
    get: getMovies.map((movie) => movie.id),
  };

  async function submitOffer(): Promise<void> {
    await sendOffer(terms);
    setIsSent(true);
  }

  return (
    <>
      <Toolbar>
        <SegmentedControl
          onChange={setSide}
          segments={SIDES.map((value) => ({ value, label: formatSideLabel(value, terms) }))}
          value={side}
        />
      </Toolbar>
      <ScrollContent key={side}>
        {header}
        <MovieChecklist selection={side === "give" ? ownSelection : partnerSelection} />
      </ScrollContent>
      <Footer>
        <TradeImpact
          league={home.league}
          trade={{ fromId: userId, toId: partnerId, giveMovies, getMovies, state: "pending" }}
        />
        <Button
          disabledReason={findTermsError(home, terms)}
          label={submitLabel}
          onPress={submitOffer}
        />
      </Footer>
    </>
  );
}
