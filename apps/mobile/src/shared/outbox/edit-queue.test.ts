import { addEdit, discardEdit, evictSentEdits, findNextEdit, listEditsSince } from "./edit-queue";

const listCreation = { id: "creation", kind: "create", recordKey: "list:1" };
const itemEdit = { id: "item", kind: "update", recordKey: "item:1", parentKey: "list:1" };
const ratingEdit = { id: "rating", kind: "replace", recordKey: "rating:1" };

function getIds(edits) {
  return edits.map((edit) => edit.id);
}

describe("addEdit", () => {
  test("a replacement supersedes the record's unsent edit", () => {
    const edits = addEdit([ratingEdit, itemEdit], { ...ratingEdit, id: "new" });

    expect(getIds(edits)).toEqual(["item", "new"]);
  });

  test("a replacement of an unsent creation is still sent before the record's children", () => {
    const rename = { id: "rename", kind: "replace", recordKey: "list:1" };

    expect(addEdit([listCreation, itemEdit], rename)).toMatchObject([
      { id: "rename", kind: "create" },
      { id: "item" },
    ]);
  });

  test("a deletion supersedes a refused creation and the edits of its children", () => {
    const edits = [{ ...listCreation, refusal: "No" }, itemEdit, ratingEdit];
    const deletion = { id: "deletion", kind: "delete", recordKey: "list:1" };

    expect(getIds(addEdit(edits, deletion))).toEqual(["rating", "deletion"]);
  });
});

test("discarding a creation discards the edits of its children", () => {
  expect(getIds(discardEdit([listCreation, itemEdit, ratingEdit], "creation"))).toEqual(["rating"]);
});

describe("findNextEdit", () => {
  test("holds a later edit of a refused record", () => {
    expect(findNextEdit([{ ...itemEdit, refusal: "No" }, itemEdit])).toBeUndefined();
  });

  test("holds the children of a refused record, and passes an unrelated edit", () => {
    const edits = [{ ...listCreation, refusal: "No" }, itemEdit, ratingEdit];

    expect(findNextEdit(edits).id).toBe("rating");
  });
});

test("data lacks the unsent edits and those sent after it was requested", () => {
  const edits = [{ id: "before", sentAt: 100 }, { id: "after", sentAt: 101 }, { id: "unsent" }];

  expect(getIds(listEditsSince(edits, 100))).toEqual(["after", "unsent"]);
});

test("evicts the oldest sent edit past the size limit, and no unsent one", () => {
  const label = "a".repeat(40_000);
  const edits = [
    { id: "unsent", label },
    { id: "old", label, sentAt: 1 },
    { id: "new", label, sentAt: 2 },
  ];

  expect(getIds(evictSentEdits(edits))).toEqual(["unsent", "new"]);
});
