import { randomUUID } from "node:crypto";

import type { JournalEntry } from "@draftinee/contract/journal";
import type { JournalStats } from "@draftinee/contract/journal-stats";

import { buildMovie } from "./movies";
import { currentUser } from "./users";

export function buildEntry(title: string, overrides: Partial<JournalEntry> = {}): JournalEntry {
  const movie = overrides.movie ?? buildMovie({ title });
  return {
    id: randomUUID(),
    userId: currentUser.id,
    movieId: movie.id,
    movie,
    watchedOn: "2026-11-24",
    location: null,
    rating: null,
    ratedAt: "2026-11-24T21:00:00.000Z",
    rewatch: false,
    reviewId: null,
    review: null,
    createdAt: "2026-11-24T21:00:00.000Z",
    ...overrides,
  };
}

export function buildStats(months: JournalStats["months"]): JournalStats {
  const totals = { filmCount: 3, hours: 7, averageRating: null };
  return { ...totals, months, ratings: [], genres: [], directors: [], decades: [] };
}
