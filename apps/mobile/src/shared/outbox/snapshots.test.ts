import { snapshotSaved, snapshotsSlice } from "./snapshots-slice";
import { trimPages } from "./trim-pages";

function saveText(key, characterCount, isPinned = false) {
  return snapshotSaved({ key, data: "a".repeat(characterCount), requestedAt: 1, isPinned });
}

function listKeys(actions) {
  const state = actions.reduce((state, action) => snapshotsSlice.reducer(state, action), undefined);
  return state.items.map((snapshot) => snapshot.key);
}

describe("eviction", () => {
  const movieActions = Array.from({ length: 80 }, (_, index) => saveText(`movie:${index}`, 10));

  test("drops the oldest unpinned snapshot past the size limit", () => {
    const actions = [
      saveText("pinned", 250_000, true),
      saveText("old", 250_000),
      saveText("new", 250_000),
    ];

    expect(listKeys(actions)).toEqual(["pinned", "new"]);
  });

  test("keeps at most 20 snapshots of a group", () => {
    expect(listKeys(movieActions)).toHaveLength(20);
  });

  test("keeps a list while many movies are opened", () => {
    expect(listKeys([saveText("list:1", 10), ...movieActions])).toContain("list:1");
  });
});

describe("trimPages", () => {
  function buildTextPage(itemLength) {
    return { items: Array.from({ length: 100 }, () => "a".repeat(itemLength)), nextCursor: null };
  }

  test("keeps the whole pages that fit", () => {
    const pages = Array.from({ length: 100 }, () => buildTextPage(600));

    expect(trimPages({ pages }).pages).toHaveLength(2);
  });

  test("keeps the start of a first page that is too large, and marks it incomplete", () => {
    expect(trimPages({ pages: [buildTextPage(7000)] }).pages).toMatchObject([
      { items: { length: 21 }, nextCursor: "trimmed" },
    ]);
  });
});
