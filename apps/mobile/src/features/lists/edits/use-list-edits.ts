import type { ListSettings, ListSummary } from "@draftinee/contract/lists";
import type { MovieSummary } from "@draftinee/contract/movies";
import { getEndSortKey, planListMove } from "@draftinee/domain/list-order";

import { pickMovieSummary } from "@/features/movies/pick-movie-summary";
import type { NewEdit } from "@/shared/outbox/edit";
import { useQueueEdit } from "@/shared/outbox/use-queue-edit";

import { getListKey } from "../saved-lists";
import { t } from "../translator";
import type { LocalList } from "./apply-list-edits";

type ListIdentity = Pick<ListSummary, "id" | "title">;
type ListSave = { id: string; settings: ListSettings; isCreation: boolean };
type ItemLabelKey = "edit_add_item" | "edit_move_item" | "edit_remove_item";

type ListEdits = {
  saveList: (save: ListSave) => boolean;
  deleteList: (list: ListIdentity) => void;
  addItem: (list: ListIdentity, movie: MovieSummary) => void;
  removeItem: (list: ListIdentity, movie: MovieSummary) => void;
  moveItem: (list: LocalList, fromIndex: number, toIndex: number) => void;
  /** Moves the item after all others, including those on unloaded pages. */
  moveItemToEnd: (list: ListIdentity, movie: MovieSummary) => void;
};

function describeItemEdit(
  labelKey: ItemLabelKey,
  list: ListIdentity,
  movie: MovieSummary,
): Pick<NewEdit, "kind" | "label" | "recordKey" | "parentKey" | "movie"> {
  return {
    kind: "update",
    label: t(labelKey, { title: movie.title, list: list.title }),
    recordKey: `list-item:${list.id}:${movie.id}`,
    parentKey: getListKey(list.id),
    movie: pickMovieSummary(movie),
  };
}

export function useListEdits(): ListEdits {
  const queueEdit = useQueueEdit();
  return {
    saveList: ({ id, settings, isCreation }) =>
      queueEdit((editedAt) => ({
        endpointName: "saveList",
        arg: { body: { ...settings, id, editedAt } },
        kind: isCreation ? "create" : "replace",
        label: t("edit_save_list", { list: settings.title }),
        recordKey: getListKey(id),
      })),

    deleteList: ({ id, title }) =>
      queueEdit(() => ({
        endpointName: "deleteList",
        arg: { id },
        kind: "delete",
        label: t("edit_delete_list", { list: title }),
        recordKey: getListKey(id),
      })),

    addItem: (list, movie) =>
      queueEdit((editedAt) => ({
        ...describeItemEdit("edit_add_item", list, movie),
        endpointName: "addListItem",
        arg: { id: list.id, movieId: movie.id, editedAt },
      })),

    removeItem: (list, movie) =>
      queueEdit((editedAt) => ({
        ...describeItemEdit("edit_remove_item", list, movie),
        endpointName: "removeListItem",
        arg: { id: list.id, movieId: movie.id, editedAt },
      })),

    moveItem: (list, fromIndex, toIndex) => {
      const item = list.items[fromIndex];
      // Another editor can shorten the list during a drag.
      if (!item || toIndex >= list.items.length) return;
      queueEdit((editedAt) => {
        const endSortKey = list.nextSortKey ?? getEndSortKey(editedAt);
        const moves = planListMove(list.items, fromIndex, toIndex, endSortKey);
        return {
          ...describeItemEdit("edit_move_item", list, item.movie),
          endpointName: "moveListItems",
          arg: { id: list.id, body: { moves, editedAt } },
        };
      });
    },

    moveItemToEnd: (list, movie) =>
      queueEdit((editedAt) => ({
        ...describeItemEdit("edit_move_item", list, movie),
        endpointName: "moveListItems",
        arg: {
          id: list.id,
          body: { moves: [{ movieId: movie.id, sortKey: getEndSortKey(editedAt) }], editedAt },
        },
      })),
  };
}
