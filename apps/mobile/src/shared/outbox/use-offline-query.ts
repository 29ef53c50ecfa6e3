import { useEffect, useState } from "react";
import { useSelector } from "react-redux";

import { isRefusal } from "@/shared/api/api-error";
import { useAppDispatch } from "@/shared/runtime/runtime";

import type { Edit } from "./edit";
import { listEditsSince } from "./edit-queue";
import { selectEdits } from "./outbox-slice";
import {
  selectSnapshot,
  snapshotDeleted,
  snapshotSaved,
  type SnapshotsRootState,
} from "./snapshots-slice";
import { trimPages, type Pages } from "./trim-pages";

type QueryState<Data> = {
  data?: Data;
  currentData?: Data;
  error?: unknown;
  status: string;
  startedTimeStamp?: number;
  refetch: () => unknown;
};
type Options = { isPinned?: boolean };

/** `edits` are those that the data may not include, oldest first. Apply them idempotently. */
export type WithEdits<Query> = Query & { edits: Edit[] };

/** Returns undefined during a refetch or after a failed one, when the data is from an older request. */
function getRequestTime({ status, startedTimeStamp }: QueryState<unknown>): number | undefined {
  return status === "fulfilled" ? startedTimeStamp : undefined;
}

/** For a query that is not saved on the phone. */
export function useQueryWithEdits<Query extends QueryState<unknown>>(
  query: Query,
): WithEdits<Query> {
  const [lastRequestedAt, setLastRequestedAt] = useState(0);
  const requestedAt = getRequestTime(query) ?? lastRequestedAt;
  if (requestedAt !== lastRequestedAt) setLastRequestedAt(requestedAt);
  return { ...query, edits: listEditsSince(useSelector(selectEdits), requestedAt) };
}

function useSnapshot<Data, Query extends QueryState<Data>>(
  key: string,
  query: Query,
  { isPinned }: Options,
  trimData?: (data: Data) => Data,
): WithEdits<Query> {
  const dispatch = useAppDispatch();
  const snapshot = useSelector((state: SnapshotsRootState) => selectSnapshot(state, key));
  const allEdits = useSelector(selectEdits);
  const { currentData } = query;
  const requestedAt = getRequestTime(query);
  const isRefused = isRefusal(query.error);

  useEffect(() => {
    if (requestedAt === undefined || currentData === undefined) return;
    const data = trimData?.(currentData) ?? currentData;
    dispatch(snapshotSaved({ key, data, requestedAt, isPinned }));
  }, [currentData, dispatch, isPinned, key, requestedAt, trimData]);

  useEffect(() => {
    if (isRefused) dispatch(snapshotDeleted(key));
  }, [dispatch, isRefused, key]);

  const data = currentData ?? snapshot?.data;
  const edits = listEditsSince(allEdits, requestedAt ?? snapshot?.requestedAt ?? 0);
  return { ...query, data, currentData: data, edits };
}

/** Saves the data of `query` on the phone under `key`, and supplies it while `query` has none. */
export function useOfflineQuery<Query extends QueryState<unknown>>(
  key: string,
  query: Query,
  options: Options = {},
): WithEdits<Query> {
  return useSnapshot(key, query, options);
}

/** `useOfflineQuery` for an infinite query, of which it saves only the first pages. */
export function useOfflinePages<Query extends QueryState<Pages>>(
  key: string,
  query: Query,
  options: Options = {},
): WithEdits<Query> {
  const offlineQuery = useSnapshot(key, query, options, trimPages);
  const hasUnsavedPages = !query.currentData && offlineQuery.data?.pages.at(-1)?.nextCursor;
  if (!hasUnsavedPages || !query.error) return offlineQuery;
  // The list then shows Retry after its last saved item.
  return { ...offlineQuery, isFetchNextPageError: true, fetchNextPage: query.refetch };
}
