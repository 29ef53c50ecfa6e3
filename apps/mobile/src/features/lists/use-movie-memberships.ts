import { useGetMovieMembershipsQuery } from "@/shared/api/generated-api";
import { getSyncState } from "@/shared/outbox/edit";
import { useQueryEdits } from "@/shared/outbox/use-offline-query";

/** Returns the user's lists that contain the movie, by list id. Offline it knows only the edits. */
export function useMovieMemberships(movieId: string): Map<string, { canRemove: boolean }> {
  const query = useGetMovieMembershipsQuery({ id: movieId });
  const edits = useQueryEdits(query).filter((edit) => getSyncState(edit) !== "refused");
  const memberships = new Map(
    query.data?.memberships.map(({ listId, canRemove }) => [listId, { canRemove }]),
  );
  for (const edit of edits) {
    if (edit.endpointName === "addListItem" && edit.arg.movieId === movieId) {
      memberships.set(edit.arg.id, { canRemove: true });
    }
    if (edit.endpointName === "removeListItem" && edit.arg.movieId === movieId) {
      memberships.delete(edit.arg.id);
    }
  }
  return memberships;
}
