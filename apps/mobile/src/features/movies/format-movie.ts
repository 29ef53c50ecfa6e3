import type { MovieSummary } from "@draftinee/contract/movies";

import { formatDate } from "@/shared/i18n/format";

import { t } from "./translator";

/** "1h 46m" */
export function formatRuntime(runtimeMin: number): string {
  const hours = Math.floor(runtimeMin / 60);
  return t(hours > 0 ? "runtime" : "runtime_short", { hours, minutes: runtimeMin % 60 });
}

/** The year, or for an unscored movie the release date, which explains the missing score. */
export function formatRelease({ aggregate, releaseDate, year }: MovieSummary): string | undefined {
  return aggregate === null && releaseDate ? formatDate(releaseDate) : year?.toString();
}
