import type { Draft, DraftPick } from "@draftinee/contract/draft";
import type { LeagueMember } from "@draftinee/contract/leagues";
import type { MovieSummary } from "@draftinee/contract/movies";
import { getDraftSlot } from "@draftinee/domain/draft";

import { t } from "./translator";

export function omitDraftedMovies(movies: MovieSummary[], picks: DraftPick[]): MovieSummary[] {
  const draftedMovieIds = new Set(picks.map((pick) => pick.movieId));
  return movies.filter((movie) => !draftedMovieIds.has(movie.id));
}

export function findMemberOfPick(
  { members, teamCount }: Draft["league"],
  overall: number,
): LeagueMember | undefined {
  const draftSlot = getDraftSlot(overall, teamCount);
  return members.find((member) => member.draftSlot === draftSlot);
}

/** "You", or the member's first name. */
export function getShortName({ user, isFormer }: LeagueMember, currentUserId: string): string {
  if (user.id === currentUserId) return t("you");
  return isFormer ? user.displayName : user.displayName.replace(/\s.*/, "");
}
