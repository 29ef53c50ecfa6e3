import type { LeagueEvent, LeagueHome } from "@draftinee/contract/season";
import type { SourceScores } from "@draftinee/domain/scores";
import { findMainScoreSource, getMemberName } from "@draftinee/domain/season";

import { getShortName } from "@/features/leagues/short-name";
import { formatTerms } from "@/features/trades/format-trade";
import { formatScore, joinDetails } from "@/shared/i18n/format";

import { t } from "../translator";

function explainScoreChange(previousScores: SourceScores, scores: SourceScores): string {
  const sourceKey = findMainScoreSource(previousScores, scores);
  const source = t(`source_${sourceKey}`);
  const [previous, current] = [previousScores[sourceKey], scores[sourceKey]];
  if (current === null) return t("score_removed", { source });
  if (previous === null) return t("score_added", { source, score: formatScore(current) });

  // A move from 4.21 to 4.24 needs a second decimal to show.
  const score = formatScore(current, formatScore(previous) === formatScore(current) ? 2 : 1);
  return t(current > previous ? "score_rose" : "score_fell", { source, score });
}

function findOwnerName(
  { league, rosterEntries }: LeagueHome,
  movieId: string,
  userId: string,
): string | undefined {
  const ownerId = rosterEntries.find((entry) => entry.movie.id === movieId)?.userId;
  const owner = league.members.find((member) => member.userId === ownerId);
  return owner && getShortName(league, owner, userId);
}

export function describeEvent(
  event: LeagueEvent,
  home: LeagueHome,
  userId: string,
): { title: string; detail: string } {
  const { members } = home.league;
  const describeRoster = (ownerId: string): string =>
    t(ownerId === userId ? "owner_you" : "owner_member", { name: getMemberName(members, ownerId) });

  switch (event.kind) {
    case "score":
      return {
        title: t(event.pointsChange > 0 ? "event_gain" : "event_loss", {
          title: event.movie.title,
          points: formatScore(Math.abs(event.pointsChange)),
        }),
        detail: joinDetails(
          explainScoreChange(event.previousScores, event.scores),
          findOwnerName(home, event.movie.id, userId),
        ),
      };
    case "trade":
    case "veto":
      return {
        title: t(`event_${event.kind}`, {
          from: getMemberName(members, event.fromId),
          to: getMemberName(members, event.toId),
        }),
        detail: formatTerms(event.giveTitles, event.getTitles),
      };
    case "delay":
      return {
        title: t("event_delay", { title: event.movie.title }),
        detail: describeRoster(event.userId),
      };
    case "replacement":
      return {
        title: t("event_replacement", {
          title: event.movie.title,
          replacedTitle: event.replacedTitle,
        }),
        detail: describeRoster(event.userId),
      };
    case "champion":
      return {
        title: t("event_champion", { name: getMemberName(members, event.userId) }),
        detail: t("points", { points: formatScore(event.points) }),
      };
  }
}
