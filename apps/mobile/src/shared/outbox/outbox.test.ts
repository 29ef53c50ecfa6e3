import { findNextEdit, listEditsSince } from "./edit";
import { editAnswered, editQueued, outboxSlice } from "./outbox-slice";
import { snapshotSaved, snapshotsSlice } from "./snapshots-slice";

function reduceActions(slice, actions) {
  return actions.reduce((state, action) => slice.reducer(state, action), undefined);
}

describe("findNextEdit", () => {
  const refusedEdit = { id: "refused", recordKey: "list:1", refusal: "Enter a title" };

  test("holds a later edit of a refused record", () => {
    expect(findNextEdit([refusedEdit, { id: "held", recordKey: "list:1" }])).toBeUndefined();
  });

  test("holds an edit that depends on a refused record", () => {
    const itemEdit = { id: "held", recordKey: "item:1", dependsOn: ["list:1"] };

    expect(findNextEdit([refusedEdit, itemEdit])).toBeUndefined();
  });

  test("passes an unrelated edit", () => {
    expect(findNextEdit([refusedEdit, { id: "free", recordKey: "entry:1" }]).id).toBe("free");
  });
});

test("data lacks the unsent edits and those sent after it was requested", () => {
  const edits = [{ id: "before", sentAt: 100 }, { id: "after", sentAt: 101 }, { id: "unsent" }];

  expect(listEditsSince(edits, 100).map((edit) => edit.id)).toEqual(["after", "unsent"]);
});

test("keeps the last 100 sent edits and every unsent one", () => {
  const ids = Array.from({ length: 300 }, (_, index) => String(index));
  const actions = [
    ...ids.map((id) => editQueued({ id, recordKey: id })),
    ...ids.slice(0, 150).map((id) => editAnswered({ id, sentAt: 1 })),
  ];

  expect(reduceActions(outboxSlice, actions).edits).toHaveLength(250);
});

describe("snapshots", () => {
  function saveText(key, characterCount, isPinned = false) {
    return snapshotSaved({ key, data: "a".repeat(characterCount), requestedAt: 1, isPinned });
  }

  function listKeys(actions) {
    return reduceActions(snapshotsSlice, actions).items.map((snapshot) => snapshot.key);
  }

  test("evicts the oldest unpinned snapshot past the size limit", () => {
    const actions = [
      saveText("pinned", 250_000, true),
      saveText("old", 250_000),
      saveText("new", 250_000),
    ];

    expect(listKeys(actions)).toEqual(["pinned", "new"]);
  });

  test("keeps at most 50 snapshots", () => {
    expect(
      listKeys(Array.from({ length: 80 }, (_, index) => saveText(String(index), 10))),
    ).toHaveLength(50);
  });
});
