import { useEffect, useState } from "react";
import { useSelector } from "react-redux";

import { isRefusal } from "@/shared/api/api-error";
import { useAppDispatch } from "@/shared/runtime/runtime";

import { listEditsSince, type Edit } from "./edit";
import { selectEdits } from "./outbox-slice";
import { selectSnapshot, snapshotDeleted, snapshotSaved } from "./snapshots-slice";

const MAX_SAVED_PAGE_COUNT = 3;

type QueryState<Data> = {
  data?: Data;
  currentData?: Data;
  error?: unknown;
  status: string;
  startedTimeStamp?: number;
};
type Pages = { pages: unknown[]; pageParams: unknown[] };
type SnapshotsRootState = Parameters<typeof selectSnapshot>[0];

/** A pinned snapshot is evicted last. Pin only a fixed set of keys. */
type Options = { isPinned?: boolean };

/** `edits` are those that the data may not include, oldest first. Apply them idempotently. */
type OfflineQuery<Query> = Query & { edits: Edit[] };

/** Returns undefined during a refetch or after a failed one, when the data is from an older request. */
function getRequestTime({ status, startedTimeStamp }: QueryState<unknown>): number | undefined {
  return status === "fulfilled" ? startedTimeStamp : undefined;
}

/** For a query that is not saved on the phone: returns the edits that its data may not include. */
export function useQueryEdits(query: QueryState<unknown>): Edit[] {
  const [lastRequestedAt, setLastRequestedAt] = useState(0);
  const requestedAt = getRequestTime(query) ?? lastRequestedAt;
  if (requestedAt !== lastRequestedAt) setLastRequestedAt(requestedAt);
  return listEditsSince(useSelector(selectEdits), requestedAt);
}

function useSnapshot<Data, Query extends QueryState<Data>>(
  key: string,
  query: Query,
  { isPinned = false }: Options,
  trimData?: (data: Data) => Data,
): OfflineQuery<Query> {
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
): OfflineQuery<Query> {
  return useSnapshot(key, query, options);
}

function trimPages(data: Pages): Pages {
  if (data.pages.length <= MAX_SAVED_PAGE_COUNT) return data;
  return {
    pages: data.pages.slice(0, MAX_SAVED_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAX_SAVED_PAGE_COUNT),
  };
}

/** `useOfflineQuery` for an infinite query, of which it saves only the first pages. */
export function useOfflinePages<Query extends QueryState<Pages>>(
  key: string,
  query: Query,
  options: Options = {},
): OfflineQuery<Query> {
  return useSnapshot(key, query, options, trimPages);
}
