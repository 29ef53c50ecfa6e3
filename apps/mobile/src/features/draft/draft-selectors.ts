import type { DraftPick } from "@draftinee/contract/draft";
import type { League, LeagueMember } from "@draftinee/contract/leagues";
import type { MovieSummary } from "@draftinee/contract/movies";
import { getDraftSlot } from "@draftinee/domain/draft";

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
