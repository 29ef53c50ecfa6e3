import type { Draft } from "@draftinee/contract/draft";
import { sumPoints } from "@draftinee/domain/scores";
import type { ReactNode } from "react";

import { formatRelease } from "@/features/movies/format-movie";
import { MovieRow } from "@/features/movies/movie-row";
import { formatScore, joinDetails } from "@/shared/i18n/format";
import { useCurrentUser } from "@/shared/session/use-current-user";
import { EmptyState } from "@/shared/ui/empty-state";
import { ScrollContent } from "@/shared/ui/scroll-content";
import { Section } from "@/shared/ui/section";

import { t } from "../translator";

export function DraftRoster({
  draft,
  onBrowse,
}: {
  draft: Draft;
  onBrowse: () => void;
}): ReactNode {
  const userId = useCurrentUser().id;
  const picks = draft.picks.filter((pick) => pick.userId === userId);
  const points = formatScore(sumPoints(picks.map((pick) => pick.movie.aggregate)));
  return (
    <ScrollContent>
      {picks.length === 0 ? (
        <EmptyState
          action={{ label: t("browse"), onPress: onBrowse }}
          illustration="projector"
          message={t("roster_empty_message")}
          title={t("roster_empty_title")}
        />
      ) : (
        <Section
          title={t("roster_summary", { count: picks.length, rounds: draft.league.rounds, points })}
        >
          {picks.map(({ movie, round, overall, auto }) => (
            <MovieRow
              key={overall}
              movie={movie}
              subtitle={joinDetails(
                formatRelease(movie),
                t("round_and_pick", { round, overall }),
                auto && t("auto"),
              )}
            />
          ))}
        </Section>
      )}
    </ScrollContent>
  );
}
