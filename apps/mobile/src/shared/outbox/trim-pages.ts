import type { Page } from "@draftinee/contract/common";

import { MAX_SLICE_CHARACTERS, takeWithinSize } from "./stored-size";

const MAX_PAGES_CHARACTERS = MAX_SLICE_CHARACTERS / 4;
/** A saved cursor is never sent. It only shows that more items exist. */
const TRIMMED_PAGE_CURSOR = "trimmed";

export type Pages = { pages: Page<unknown>[] };

/** Returns the first pages that fit in a snapshot, or else the first items of the first page. */
export function trimPages({ pages }: Pages): Pages {
  const [firstPage] = pages;
  const wholePages = takeWithinSize(pages, MAX_PAGES_CHARACTERS);
  if (!firstPage || wholePages.length > 0) return { pages: wholePages };

  const items = takeWithinSize(firstPage.items, MAX_PAGES_CHARACTERS);
  return { pages: [{ ...firstPage, items, nextCursor: TRIMMED_PAGE_CURSOR }] };
}
