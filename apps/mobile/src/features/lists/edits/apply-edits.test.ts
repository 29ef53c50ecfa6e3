import { buildList, buildWatchlistPage } from "@test/builders/lists";
import { buildMovie } from "@test/builders/movies";
import { currentUser } from "@test/builders/users";

import { applyListEdits } from "./apply-list-edits";
import { applySummaryEdits } from "./apply-summary-edits";
import { applyWatchlistEdits } from "./apply-watchlist-edits";

const diva = buildMovie({ title: "Diva" });
const getTitles = ({ items }) => items.map((item) => item.movie.title);

function buildEdit(endpointName, arg, overrides = {}) {
  return { endpointName, arg, editedAt: "2027-01-01T00:00:00.000Z", ...overrides };
}

function buildItemEdit(endpointName, list, movie, overrides = {}) {
  return buildEdit(endpointName, { id: list.id, movieId: movie.id }, { movie, ...overrides });
}

describe("applyListEdits", () => {
  test("shows a pending add once when the server already has it", () => {
    const list = buildList();
    const edit = buildItemEdit("addListItem", list, list.items[0].movie);

    expect(getTitles(applyListEdits([list], [edit], currentUser))).toEqual([
      "Alien",
      "Brazil",
      "Casino",
    ]);
  });

  test("counts an add that belongs on an unloaded page, without giving it a rank", () => {
    const list = buildList({ itemCount: 1000, nextCursor: "next", nextSortKey: 4 });

    const result = applyListEdits([list], [buildItemEdit("addListItem", list, diva)], currentUser);

    expect(result).toMatchObject({ itemCount: 1001, items: { length: 3 } });
  });

  test("keeps an item whose removal was refused", () => {
    const list = buildList({}, ["Alien"]);
    const edit = buildItemEdit("removeListItem", list, list.items[0].movie, { refusal: "No" });

    expect(getTitles(applyListEdits([list], [edit], currentUser))).toEqual(["Alien"]);
  });

  test("ignores the edits of another list", () => {
    const edit = buildItemEdit("addListItem", buildList(), diva);

    expect(applyListEdits([buildList({}, [])], [edit], currentUser).items).toEqual([]);
  });
});

describe("applySummaryEdits", () => {
  test("shows a pending creation once when the server already has the list", () => {
    const list = buildList();
    const edit = buildEdit(
      "saveList",
      { body: { id: list.id, title: "Heists" } },
      { kind: "create" },
    );

    expect(applySummaryEdits([list], [edit], currentUser)).toMatchObject([
      { title: "Heists", itemCount: 3 },
    ]);
  });

  test("adds a pending item to the count and the posters", () => {
    const list = buildList({}, []);

    const lists = applySummaryEdits(
      [list],
      [buildItemEdit("addListItem", list, diva)],
      currentUser,
    );

    expect(lists).toMatchObject([{ itemCount: 1, previewMovies: [{ title: "Diva" }] }]);
  });
});

describe("applyWatchlistEdits", () => {
  function buildEntryEdit(kind) {
    return buildEdit("saveJournalEntry", { body: { movieId: diva.id } }, { kind, movie: diva });
  }

  test.each([
    ["removes a movie for a new journal entry", buildEntryEdit("create"), []],
    ["keeps a movie for an edit of an old journal entry", buildEntryEdit("replace"), ["Diva"]],
    [
      "removes a movie that is marked watched",
      buildEdit("markWatched", { id: diva.id, body: { watched: true } }),
      [],
    ],
  ])("%s", (_name, edit, expected) => {
    expect(getTitles(applyWatchlistEdits([buildWatchlistPage([diva])], [edit], "added"))).toEqual(
      expected,
    );
  });

  test.each(["score", "runtime"])("sorts a movie with no %s last", (sort) => {
    const page = buildWatchlistPage([
      buildMovie({ title: "Announced", aggregate: null, runtimeMin: null }),
      diva,
    ]);

    expect(getTitles(applyWatchlistEdits([page], [], sort))).toEqual(["Diva", "Announced"]);
  });

  test("counts the unloaded movies and the pending ones", () => {
    const page = { ...buildWatchlistPage([buildMovie()]), totalCount: 800 };
    const edit = buildEdit("addToWatchlist", { movieId: diva.id }, { movie: diva });

    expect(applyWatchlistEdits([page], [edit], "added").totalCount).toBe(801);
  });
});
