import type { MovieSummary } from "@draftinee/contract/movies";
import { format } from "date-fns/format";
import { useSelector } from "react-redux";

import { pickMovieSummary } from "@/features/movies/pick-movie-summary";
import type { SaveJournalEntryApiArg } from "@/shared/api/generated-api";
import { isUnsent } from "@/shared/outbox/edit";
import { selectEdits } from "@/shared/outbox/outbox-slice";
import { useQueueEdit } from "@/shared/outbox/use-queue-edit";

import { t } from "../translator";
import type { LocalEntry } from "./apply-edits";

export type EntryFields = Omit<SaveJournalEntryApiArg["body"], "id" | "movieId">;
type EntrySave = { id: string; movie: MovieSummary; fields: EntryFields; isCreation: boolean };

type JournalEdits = {
  saveEntry: (save: EntrySave) => boolean;
  deleteEntry: (entry: LocalEntry) => void;
  rateMovie: (movie: MovieSummary, rating: number | null) => void;
  markWatched: (movie: MovieSummary, watched: boolean) => void;
};

export function useJournalEdits(): JournalEdits {
  const queueEdit = useQueueEdit();
  const unsentSaves = useSelector(selectEdits)
    .filter(isUnsent)
    .filter((edit) => edit.endpointName === "saveJournalEntry");

  function saveEntry({ id, movie, fields, isCreation }: EntrySave): boolean {
    // This edit supersedes any unsent one, so it inherits that edit's change to the review.
    const unsentReview = unsentSaves.find((edit) => edit.arg.body.id === id)?.arg.body.review;
    const review = fields.review === undefined ? unsentReview : fields.review;
    // The offset always agrees with the phone's date. After a flight, the zone from Intl may not.
    const timeZone = format(new Date(), "xxx");
    return queueEdit((editedAt) => ({
      endpointName: "saveJournalEntry",
      arg: { body: { ...fields, id, movieId: movie.id, review, timeZone, editedAt } },
      kind: isCreation ? "create" : "replace",
      label: t("edit_log", { title: movie.title }),
      recordKey: `entry:${id}`,
      movie: pickMovieSummary(movie),
    }));
  }

  function deleteEntry({ id, movie }: LocalEntry): void {
    queueEdit((editedAt) => ({
      endpointName: "deleteJournalEntry",
      arg: { id, editedAt },
      kind: "delete",
      label: t("edit_delete", { title: movie.title }),
      recordKey: `entry:${id}`,
    }));
  }

  function rateMovie({ id, title }: MovieSummary, rating: number | null): void {
    queueEdit((editedAt) => ({
      endpointName: "rateMovie",
      arg: { id, body: { rating, editedAt } },
      kind: "replace",
      label: t("edit_rate", { title }),
      recordKey: `rating:${id}`,
    }));
  }

  function markWatched({ id, title }: MovieSummary, watched: boolean): void {
    queueEdit((editedAt) => ({
      endpointName: "markWatched",
      arg: { id, body: { watched, editedAt } },
      kind: "replace",
      label: t(watched ? "edit_mark" : "edit_unmark", { title }),
      recordKey: `watched:${id}`,
    }));
  }

  return { saveEntry, deleteEntry, rateMovie, markWatched };
}
