import type { MovieSummary } from "@draftinee/contract/movies";
import { normalizeSearchText } from "@draftinee/domain/search-text";

/** Whether the title holds every word of `query`. Spaces are ignored, so "spiderman" matches. */
export function matchesTitle({ title }: MovieSummary, query: string): boolean {
  const searchTitle = normalizeSearchText(title).replaceAll(" ", "");
  return normalizeSearchText(query)
    .split(" ")
    .every((word) => searchTitle.includes(word));
}
