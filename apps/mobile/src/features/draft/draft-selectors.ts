import type { DraftPick } from "@draftinee/contract/draft";
import type { League, LeagueMember } from "@draftinee/contract/leagues";
import type { MovieSummary } from "@draftinee/contract/movies";
import { getDraftSlot } from "@draftinee/domain/draft";

import { t } from "./translator";

export function omitDraftedMovies(movies: MovieSummary[], picks: DraftPick[]): MovieSummary[] {
  const draftedMovieIds = new Set(picks.map((pick) => pick.movieId));
  return movies.filter((movie) => !draftedMovieIds.has(movie.id));
}

export function findMemberOfPick(
  { members, teamCount }: League,
  overall: number,
): LeagueMember | undefined {
  const draftSlot = getDraftSlot(overall, teamCount);
  return members.find((member) => member.draftSlot === draftSlot);
}

function getFirstName({ user }: LeagueMember): string {
  return user.displayName.replace(/\s.*/, "");
}

/** "You", or the member's first name, or their handle when another member has that first name. */
export function getShortName(
  { members }: League,
  member: LeagueMember,
  currentUserId: string,
): string {
  const { user, isFormer } = member;
  if (user.id === currentUserId) return t("you");
  if (isFormer) return user.displayName;

  const firstName = getFirstName(member);
  const isAmbiguous = members.filter((other) => getFirstName(other) === firstName).length > 1;
  return isAmbiguous ? `@${user.handle}` : firstName;
}
