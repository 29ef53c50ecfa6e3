import { createSlice, original, type PayloadAction } from "@reduxjs/toolkit";

/** The slice is one storage row, and Android cannot read a row over 2 MB. */
const MAX_SNAPSHOT_CHARACTERS = 600_000;
const MAX_SNAPSHOT_COUNT = 50;

type NewSnapshot = {
  key: string;
  data: unknown;
  /** When the request for `data` started, in epoch milliseconds on the phone's clock. */
  requestedAt: number;
  isPinned: boolean;
};
type Snapshot = NewSnapshot & { characterCount: number };

/** Keeps the pinned snapshots and then the newest ones, as far as the limits allow. */
function evictSnapshots(snapshots: Snapshot[]): Snapshot[] {
  const keptSnapshots: Snapshot[] = [];
  let characterCount = 0;
  for (const snapshot of [
    ...snapshots.filter(({ isPinned }) => isPinned),
    ...snapshots.filter(({ isPinned }) => !isPinned),
  ]) {
    if (characterCount + snapshot.characterCount > MAX_SNAPSHOT_CHARACTERS) continue;
    characterCount += snapshot.characterCount;
    keptSnapshots.push(snapshot);
  }
  return keptSnapshots.slice(0, MAX_SNAPSHOT_COUNT);
}

const initialState: { items: Snapshot[] } = { items: [] };

/** The last response of each query that must work offline. */
export const snapshotsSlice = createSlice({
  name: "snapshots",
  initialState,
  reducers: {
    snapshotSaved: (state, { payload }: PayloadAction<NewSnapshot>) => {
      // Each screen that shows a query saves it on mount, usually unchanged.
      const stored = original(state)?.items.find(({ key }) => key === payload.key);
      if (stored?.requestedAt === payload.requestedAt && stored.data === payload.data) return;

      const snapshot = { ...payload, characterCount: JSON.stringify(payload.data).length };
      const otherSnapshots = state.items.filter(({ key }) => key !== payload.key);
      state.items = evictSnapshots([snapshot, ...otherSnapshots]);
    },
    snapshotDeleted: (state, { payload }: PayloadAction<string>) => {
      state.items = state.items.filter(({ key }) => key !== payload);
    },
  },
  selectors: {
    selectSnapshot: (state, key: string) => state.items.find((item) => item.key === key),
  },
});

export const { snapshotSaved, snapshotDeleted } = snapshotsSlice.actions;
export const { selectSnapshot } = snapshotsSlice.selectors;
