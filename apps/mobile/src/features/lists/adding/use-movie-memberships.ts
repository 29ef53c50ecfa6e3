import type { List, MovieMemberships } from "@draftinee/contract/lists";
import { canRemoveListItem } from "@draftinee/domain/lists";
import { useSelector } from "react-redux";

import { useGetMovieMembershipsQuery } from "@/shared/api/generated-api";
import { getSyncState } from "@/shared/outbox/edit";
import { useQueryWithEdits } from "@/shared/outbox/use-offline-query";
import { useCurrentUser } from "@/shared/session/use-current-user";

import { selectSavedListPages } from "../saved-lists";

function findSavedMemberships(pages: List[], movieId: string, userId: string): MovieMemberships {
  const memberships = pages.flatMap((page) =>
    page.items
      .filter((item) => item.movieId === movieId)
      .map((item) => ({ listId: page.id, canRemove: canRemoveListItem(userId, page, item) })),
  );
  return { memberships };
}

/** Returns the lists that contain the movie, by list id. Offline it reads the saved lists. */
export function useMovieMemberships(movieId: string): Map<string, { canRemove: boolean }> {
  const userId = useCurrentUser().id;
  const savedPages = useSelector(selectSavedListPages);
  const { data, edits } = useQueryWithEdits(useGetMovieMembershipsQuery({ id: movieId }));
  const { memberships } = data ?? findSavedMemberships(savedPages, movieId, userId);

  const membershipsByListId = new Map(memberships.map(({ listId, ...rest }) => [listId, rest]));
  for (const edit of edits) {
    if (edit.movie?.id !== movieId || getSyncState(edit) === "refused") continue;
    if (edit.endpointName === "addListItem") {
      membershipsByListId.set(edit.arg.id, { canRemove: true });
    } else if (edit.endpointName === "removeListItem") {
      membershipsByListId.delete(edit.arg.id);
    }
  }
  return membershipsByListId;
}
