import type { MovieSummary } from "@draftinee/contract/movies";
import { useSelector } from "react-redux";

import { pickMovieSummary } from "@/features/movies/pick-movie-summary";
import type { SaveJournalEntryApiArg } from "@/shared/api/generated-api";
import { isUnsent } from "@/shared/outbox/edit";
import { selectEdits } from "@/shared/outbox/outbox-slice";
import { useQueueEdit } from "@/shared/outbox/use-queue-edit";

import type { DiaryEntry } from "./apply-edits";
import { t } from "./translator";

export type EntryFields = Omit<SaveJournalEntryApiArg["body"], "id" | "movieId">;
type EntrySave = { id: string; movie: MovieSummary; fields: EntryFields; isCreation: boolean };

type JournalEdits = {
  saveEntry: (save: EntrySave) => void;
  deleteEntry: (entry: DiaryEntry) => void;
  rateMovie: (movie: MovieSummary, rating: number | null) => void;
  markWatched: (movie: MovieSummary, watched: boolean) => void;
};

export function useJournalEdits(): JournalEdits {
  const queueEdit = useQueueEdit();
  const unsentSaves = useSelector(selectEdits)
    .filter(isUnsent)
    .filter((edit) => edit.endpointName === "saveJournalEntry");

  function saveEntry({ id, movie, fields, isCreation }: EntrySave): void {
    // This edit replaces any unsent one, so it inherits that edit's change to the review.
    const replacedEdit = unsentSaves.find((edit) => edit.arg.body.id === id);
    const { review = replacedEdit?.arg.body.review } = fields;
    const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
    queueEdit((editedAt) => ({
      endpointName: "saveJournalEntry",
      arg: { body: { ...fields, id, movieId: movie.id, review, timeZone, editedAt } },
      label: t("edit_label_save", { title: movie.title }),
      recordKey: `entry:${id}`,
      replacesEarlier: true,
      isCreation: isCreation || replacedEdit?.isCreation,
      movies: [pickMovieSummary(movie)],
    }));
  }

  function deleteEntry({ id, movie }: DiaryEntry): void {
    queueEdit((editedAt) => ({
      endpointName: "deleteJournalEntry",
      arg: { id, editedAt },
      label: t("edit_label_delete", { title: movie.title }),
      recordKey: `entry:${id}`,
      replacesEarlier: true,
    }));
  }

  function rateMovie({ id, title }: MovieSummary, rating: number | null): void {
    queueEdit((editedAt) => ({
      endpointName: "rateMovie",
      arg: { id, body: { rating, editedAt } },
      label: t("edit_label_rate", { title }),
      recordKey: `rating:${id}`,
      replacesEarlier: true,
    }));
  }

  function markWatched({ id, title }: MovieSummary, watched: boolean): void {
    queueEdit((editedAt) => ({
      endpointName: "markWatched",
      arg: { id, body: { watched, editedAt } },
      label: t(watched ? "edit_label_mark" : "edit_label_unmark", { title }),
      recordKey: `watched:${id}`,
      replacesEarlier: true,
    }));
  }

  return { saveEntry, deleteEntry, rateMovie, markWatched };
}
