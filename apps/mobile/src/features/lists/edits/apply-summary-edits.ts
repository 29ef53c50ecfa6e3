import type { ListSummary } from "@draftinee/contract/lists";
import type { UserSummary } from "@draftinee/contract/users";
import { LIST_PREVIEW_MOVIE_COUNT } from "@draftinee/domain/lists";

import { getSyncState, type Edit, type Local } from "@/shared/outbox/edit";

import { NEW_LIST_SETTINGS } from "../list-settings";

/** `shareSlug` is empty until the server has the list. */
export type LocalListSummary = Local<ListSummary>;

/** Returns the list that `edit` creates, if it creates one. */
export function getCreatedList(edit: Edit, owner: UserSummary): LocalListSummary | undefined {
  if (edit.endpointName !== "saveList" || edit.kind !== "create" || !edit.arg.body.id)
    return undefined;
  return {
    ...NEW_LIST_SETTINGS,
    ...edit.arg.body,
    id: edit.arg.body.id,
    ownerId: owner.id,
    owner,
    shareSlug: "",
    itemCount: 0,
    previewMovies: [],
    createdAt: edit.editedAt,
  };
}

export function applySettingsEdit<List extends LocalListSummary>(list: List, edit: Edit): List {
  if (edit.endpointName !== "saveList" || edit.arg.body.id !== list.id) return list;
  return { ...list, ...edit.arg.body, syncState: getSyncState(edit) };
}

/** A summary names only its first movies, so the count is an estimate until the edit syncs. */
function applyItemEdit(list: LocalListSummary, edit: Edit): LocalListSummary {
  const isItemEdit = edit.endpointName === "addListItem" || edit.endpointName === "removeListItem";
  const { movie } = edit;
  if (!isItemEdit || edit.arg.id !== list.id || !movie || getSyncState(edit) === "refused") {
    return list;
  }

  if (edit.endpointName === "removeListItem") {
    const previewMovies = list.previewMovies.filter(({ id }) => id !== movie.id);
    return {
      ...list,
      previewMovies,
      itemCount: Math.max(list.itemCount - 1, previewMovies.length),
    };
  }
  if (list.previewMovies.some(({ id }) => id === movie.id)) return list;
  const previewMovies = [...list.previewMovies, movie].slice(0, LIST_PREVIEW_MOVIE_COUNT);
  return { ...list, previewMovies, itemCount: list.itemCount + 1 };
}

export function applySummaryEdits(
  loadedLists: ListSummary[],
  edits: Edit[],
  user: UserSummary,
): LocalListSummary[] {
  let lists: LocalListSummary[] = loadedLists;
  for (const edit of edits) {
    const createdList = getCreatedList(edit, user);
    if (createdList && !lists.some(({ id }) => id === createdList.id)) {
      lists = [createdList, ...lists];
    }
    if (edit.endpointName === "deleteList" && getSyncState(edit) !== "refused") {
      lists = lists.filter(({ id }) => id !== edit.arg.id);
    }
    lists = lists.map((list) => applyItemEdit(applySettingsEdit(list, edit), edit));
  }
  return lists;
}
