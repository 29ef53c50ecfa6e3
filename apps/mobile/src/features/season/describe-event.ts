import type { League } from "@draftinee/contract/leagues";
import type { LeagueEvent } from "@draftinee/contract/season";
import type { SourceScores } from "@draftinee/domain/scores";
import { findMainScoreSource, getMemberName } from "@draftinee/domain/season";

import { formatTerms } from "@/features/trades/format-trade";
import { formatScore } from "@/shared/i18n/format";

import { t } from "./translator";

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

export function describeEvent(
  event: LeagueEvent,
  { members }: League,
): { title: string; detail: string } {
  switch (event.kind) {
    case "score":
      return {
        title: t(event.pointsChange > 0 ? "event_gain" : "event_loss", {
          title: event.movie.title,
          points: formatScore(Math.abs(event.pointsChange)),
        }),
        detail: explainScoreChange(event.previousScores, event.scores),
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
        detail: t("owner_member", { name: getMemberName(members, event.userId) }),
      };
    case "replacement":
      return {
        title: t("event_replacement", {
          title: event.movie.title,
          replacedTitle: event.replacedTitle,
        }),
        detail: t("owner_member", { name: getMemberName(members, event.userId) }),
      };
    case "champion":
      return {
        title: t("event_champion", { name: getMemberName(members, event.userId) }),
        detail: t("points", { points: formatScore(event.points) }),
      };
  }
}
