import type { Feature } from "@/shared/runtime/feature";

import { useOwnLists } from "./use-own-lists";
import { useWatchlist } from "./use-watchlist";

/** Keeps the watchlist and the index of lists on the phone, even if their screens never opened. */
function OfflineListsLoader(): null {
  useWatchlist("added");
  useOwnLists();
  return null;
}

export const listsFeature: Feature = { name: "lists", SessionEffect: OfflineListsLoader };
