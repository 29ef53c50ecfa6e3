import { buildAppUrl } from "@draftinee/domain/links";

import type { LocalEntry } from "@/features/journal/edits/apply-edits";
import { formatMonthDay, joinDetails } from "@/shared/i18n/format";
import type { WidgetContent, WidgetRow } from "@/shared/services/widget-snapshot";
import { getArtwork, getInitial } from "@/shared/ui/artwork";

import { buildTextContent, MAX_ROW_COUNT } from "./text-content";
import { t } from "./translator";

/** "★★★½" */
function formatStars(rating: number): string {
  return "★".repeat(Math.floor(rating)) + (Number.isInteger(rating) ? "" : "½");
}

function buildEntryRow({ movie, watchedOn, rating }: LocalEntry): WidgetRow {
  const date = formatMonthDay(watchedOn);
  const spokenRating = rating && t("stars_label", { rating });
  return {
    marker: getInitial(movie.title),
    gradient: getArtwork(movie.id).gradient,
    title: movie.title,
    titleColor: "textPrimary",
    subtitle: joinDetails(date, rating && formatStars(rating)),
    accessibilityLabel: [movie.title, date, spokenRating].filter(Boolean).join(", "),
    url: buildAppUrl(`/movies/${movie.id}`),
  };
}

/** `entries` are newest first. */
export function buildDiaryContent(entries: LocalEntry[]): WidgetContent {
  const [latestRow, ...rows] = entries.slice(0, MAX_ROW_COUNT + 1).map(buildEntryRow);
  const label = t("diary");
  const addButton = { accessibilityLabel: t("log_film"), url: buildAppUrl("/log") };
  if (!latestRow) {
    const texts = { label, headline: t("diary_empty_headline"), caption: t("diary_empty_caption") };
    return { ...buildTextContent("/log", texts), addButton };
  }

  const texts = { label, headline: latestRow.title, caption: latestRow.subtitle };
  return {
    ...buildTextContent("/journal?view=diary", texts),
    accessibilityLabel: `${label}, ${latestRow.accessibilityLabel}`,
    addButton,
    rows,
  };
}
