import { createSlice, original, type PayloadAction } from "@reduxjs/toolkit";

import { MAX_SLICE_CHARACTERS } from "./stored-size";

/** Each group has its own limit, so that browsing movies cannot evict the user's lists. */
const MAX_SNAPSHOTS_PER_GROUP = 20;

type NewSnapshot = {
  /** The text before any colon names the snapshot's group: "journal", "movie:<id>". */
  key: string;
  data: unknown;
  /** When the request for `data` started, in epoch milliseconds on the phone's clock. */
  requestedAt: number;
  /** A pinned snapshot is evicted last. Pin only a fixed set of keys. */
  isPinned?: boolean;
};
type Snapshot = NewSnapshot & { characterCount: number };

function getGroup({ key }: Snapshot): string | undefined {
  return key.split(":")[0];
}

/** Keeps the pinned snapshots and then the newest ones, as far as the limits allow. */
function evictSnapshots(snapshots: Snapshot[]): Snapshot[] {
  const keptSnapshots: Snapshot[] = [];
  let characterCount = 0;
  for (const snapshot of [
    ...snapshots.filter(({ isPinned }) => isPinned),
    ...snapshots.filter(({ isPinned }) => !isPinned),
  ]) {
    const groupSize = keptSnapshots.filter((kept) => getGroup(kept) === getGroup(snapshot)).length;
    if (groupSize >= MAX_SNAPSHOTS_PER_GROUP) continue;
    if (characterCount + snapshot.characterCount > MAX_SLICE_CHARACTERS) continue;
    characterCount += snapshot.characterCount;
    keptSnapshots.push(snapshot);
  }
  return keptSnapshots;
}

const initialState: { items: Snapshot[] } = { items: [] };

/** The last response of each query that must work offline. */
export const snapshotsSlice = createSlice({
  name: "snapshots",
  initialState,
  reducers: {
    snapshotSaved: (state, { payload }: PayloadAction<NewSnapshot>) => {
      // Each screen that shows a query saves it on mount, usually unchanged.
      const storedSnapshot = state.items.find(({ key }) => key === payload.key);
      const json = JSON.stringify(payload.data);
      const isSameRequest = storedSnapshot?.requestedAt === payload.requestedAt;
      if (isSameRequest && JSON.stringify(original(storedSnapshot)?.data) === json) return;

      const otherSnapshots = state.items.filter((snapshot) => snapshot !== storedSnapshot);
      state.items = evictSnapshots([
        { ...payload, characterCount: json.length },
        ...otherSnapshots,
      ]);
    },
    snapshotDeleted: (state, { payload }: PayloadAction<string>) => {
      state.items = state.items.filter(({ key }) => key !== payload);
    },
  },
  selectors: {
    selectSnapshots: (state) => state.items,
    selectSnapshot: (state, key: string) => state.items.find((item) => item.key === key),
  },
});

export const { snapshotSaved, snapshotDeleted } = snapshotsSlice.actions;
export const { selectSnapshots, selectSnapshot } = snapshotsSlice.selectors;
export type SnapshotsRootState = Parameters<typeof selectSnapshots>[0];
