import { useEffect } from "react";
import { useStore } from "react-redux";

import { useListOwnListsPagesInfiniteQuery } from "@/shared/api/generated-api";
import type { SnapshotsRootState } from "@/shared/outbox/snapshots-slice";
import type { Feature } from "@/shared/runtime/feature";
import { useAppDispatch } from "@/shared/runtime/runtime";

import { preloadLists, selectSavedListPages } from "./saved-lists";
import { useOwnLists } from "./use-own-lists";
import { useWatchlist } from "./watchlist/use-watchlist";

/** Keeps the watchlist and the newest lists on the phone, even if they are never opened. */
function ListsSync(): null {
  useWatchlist();
  useOwnLists();

  const dispatch = useAppDispatch();
  const store = useStore<SnapshotsRootState>();
  const lists = useListOwnListsPagesInfiniteQuery({}).data?.pages[0]?.items;
  useEffect(() => {
    if (lists) void preloadLists(dispatch, lists, selectSavedListPages(store.getState()));
  }, [dispatch, lists, store]);
  return null;
}

export const listsFeature: Feature = { name: "lists", SessionEffect: ListsSync };
