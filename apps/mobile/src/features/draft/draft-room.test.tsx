import { buildPage } from "@test/builders/common";
import { buildClock, buildDraft, buildPickEvent } from "@test/builders/draft";
import { buildLeague } from "@test/builders/leagues";
import { buildMovie } from "@test/builders/movies";
import { advanceTime, createTestApp, pressControl } from "@test/test-app";
import { fireEvent, screen } from "@testing-library/react-native";

import * as draftSelectors from "./draft-selectors";

async function openDraftRoom(draft = buildDraft(), app = createTestApp()) {
  app.api.respond("getDraft", draft);
  app.api.respond("saveQueue");
  await app.open("/leagues");
  await app.navigate(`/leagues/${draft.league.id}/draft`);
  return {
    app,
    draft,
    publishEvent: (event) => app.publishEvent(`draft:${draft.league.id}`, event),
  };
}

test("loads the room with one request", async () => {
  const { app } = await openDraftRoom();

  expect([
    app.api.listRequests("getDraft").length,
    app.api.listRequests("searchAvailableMovies").length,
  ]).toEqual([1, 0]);
});

test("picks the chosen movie for the pick that is on the clock", async () => {
  const { app, draft } = await openDraftRoom();

  await fireEvent.press(screen.getByText("Conclave"));
  await pressControl("Pick Conclave");

  expect(app.api.listBodies("makePick")).toEqual([
    { overall: 1, movieId: draft.available.items[1].id },
  ]);
});

test("counts down by the server's clock when the phone's is a minute slow", async () => {
  const app = createTestApp();
  app.socketServer.clockOffsetMs = 60_000;
  await openDraftRoom(buildDraft(), app);

  await advanceTime(5200);

  expect(screen.getByRole("timer")).toHaveTextContent("0:25");
});

test("re-renders no list on a clock tick", async () => {
  const omitDraftedMovies = jest.spyOn(draftSelectors, "omitDraftedMovies");
  await openDraftRoom();
  await advanceTime(1000);
  expect(omitDraftedMovies).toHaveBeenCalled();
  omitDraftedMovies.mockClear();

  await advanceTime(3000);

  expect(omitDraftedMovies).not.toHaveBeenCalled();
});

test("adds an initial to a first name that two managers share", async () => {
  const league = buildLeague({ state: "drafting" });
  league.members[2].user.displayName = "Maya Lindqvist";

  await openDraftRoom(buildDraft({ league, clock: buildClock(league, 3) }));

  expect(screen.getByText("Maya L. is on the clock")).toBeOnTheScreen();
});

test("opens the league's chat", async () => {
  const { app, draft } = await openDraftRoom();

  await pressControl("League chat");

  expect(app.getPathname()).toBe(`/conversations/${draft.league.id}`);
});

test("moves the clock on a pick event", async () => {
  const { draft, publishEvent } = await openDraftRoom();

  await publishEvent(buildPickEvent(draft, 1));

  expect(screen.getByText("Maya is on the clock")).toBeOnTheScreen();
});

test("removes a picked movie from the available list", async () => {
  const { draft, publishEvent } = await openDraftRoom();

  await publishEvent(buildPickEvent(draft, 1));

  expect(screen.queryByLabelText("Add Anora to your queue")).toBeNull();
});

test("ignores an event that is older than the board", async () => {
  const { draft, publishEvent } = await openDraftRoom();
  await publishEvent(buildPickEvent(draft, 1));
  await publishEvent(buildPickEvent(draft, 2));

  await publishEvent(buildPickEvent(draft, 1));

  expect(screen.getByText("Priya is on the clock")).toBeOnTheScreen();
});

test("reloads the board when an event skips a version", async () => {
  const { app, draft, publishEvent } = await openDraftRoom();
  app.api.respond("getDraft", { ...draft, version: 4, clock: buildClock(draft.league, 4) });

  await publishEvent(buildPickEvent(draft, 2));

  expect(screen.getByText("Theo is on the clock")).toBeOnTheScreen();
});

test("applies an event that arrived while the board was loading", async () => {
  const app = createTestApp();
  const draft = buildDraft();
  app.api.respond("getDraft", () => new Promise((resolve) => setTimeout(resolve, 1000, draft)));
  await app.open("/leagues");
  await app.navigate(`/leagues/${draft.league.id}/draft`);

  await app.publishEvent(`draft:${draft.league.id}`, buildPickEvent(draft, 1));
  await advanceTime(1100);

  expect(screen.getByText("Maya is on the clock")).toBeOnTheScreen();
});

test("shows Reconnecting in place of the timer while offline", async () => {
  const { app } = await openDraftRoom();

  await app.setOffline(true);

  expect(screen.getByText("Reconnecting")).toBeOnTheScreen();
});

test("disables Pick while offline", async () => {
  const { app } = await openDraftRoom();
  await fireEvent.press(screen.getByText("Conclave"));

  await app.setOffline(true);

  expect(screen.getByRole("button", { name: "Pick Conclave" })).toBeDisabled();
});

test("reloads the board after reconnecting", async () => {
  const { app, draft } = await openDraftRoom();
  await app.setOffline(true);
  app.api.respond("getDraft", { ...draft, version: 3, clock: buildClock(draft.league, 3) });

  await app.setOffline(false);

  expect(screen.getByText("Priya is on the clock")).toBeOnTheScreen();
});

test("marks a member who is in the room", async () => {
  const { draft, publishEvent } = await openDraftRoom();
  await pressControl("Board", "tab");

  await publishEvent({ type: "presence", userIds: [draft.league.members[1].userId] });

  expect(screen.getByLabelText("Maya, in the room")).toBeOnTheScreen();
});

test("searches once, 300 ms after the last keystroke", async () => {
  const { app } = await openDraftRoom();
  app.api.respond("searchAvailableMovies", buildPage([]));

  for (const text of ["f", "fl", "flo"]) {
    await fireEvent.changeText(screen.getByRole("searchbox"), text);
    await advanceTime(299);
  }
  await advanceTime(50);

  expect(app.api.listRequests("searchAvailableMovies")).toMatchObject([
    { query: { query: "flo" } },
  ]);
});

test("shows a dash and the release date for an unscored movie", async () => {
  const movie = buildMovie({ title: "Salt Road", aggregate: null, releaseDate: "2027-05-26" });

  await openDraftRoom(buildDraft({ available: buildPage([movie]) }));

  expect(screen.getByRole("button", { name: /Salt Road.*2027/ })).toHaveTextContent(/2027.*–$/);
});

test("saves the queue in its dragged order", async () => {
  const queue = [buildMovie({ title: "Heat" }), buildMovie({ title: "Her" })];
  const { app } = await openDraftRoom(buildDraft({ queue }));
  await pressControl("Queue 2", "tab");

  await fireEvent(screen.getByTestId("drag-list"), "reorder", { from: 1, to: 0 });
  await advanceTime(50);

  expect(app.api.listBodies("saveQueue")).toEqual([{ movieIds: [queue[1].id, queue[0].id] }]);
});

test("queues the season's films from the watchlist in one tap", async () => {
  const { app } = await openDraftRoom();
  const movie = buildMovie();
  app.api.respond("listWatchlist", ({ query }) => ({
    ...buildPage(
      query.releasedFrom === "2024-01-01"
        ? [{ movieId: movie.id, movie, addedAt: movie.scoresUpdatedAt }]
        : [],
    ),
    totalCount: 1,
  }));
  await pressControl("Queue", "tab");

  await pressControl("Add from your watchlist");

  expect(app.api.listBodies("saveQueue")).toEqual([{ movieIds: [movie.id] }]);
});

test("reverts a queue change that fails to save", async () => {
  const { app } = await openDraftRoom();
  app.api.refuse("saveQueue", 500, "Something went wrong");

  await pressControl("Add Flow to your queue");

  expect(screen.getByLabelText("Add Flow to your queue")).toBeOnTheScreen();
});

test("says why Start now is unavailable", async () => {
  await openDraftRoom(buildDraft({ league: buildLeague({ teamCount: 6 }), clock: null }));

  expect(screen.getByText("Waiting for 2 more teams")).toBeOnTheScreen();
});

test("lets the commissioner undo the last pick while paused", async () => {
  const { app, draft, publishEvent } = await openDraftRoom();
  const event = buildPickEvent(draft, 1);
  await publishEvent({
    ...event,
    clock: { ...event.clock, deadlineAt: null, pausedRemainingMs: 5000 },
  });

  for (const name of ["Draft controls", "Undo last pick", "Undo pick"]) await pressControl(name);

  expect(app.api.listBodies("undoPick")).toEqual([{ overall: 1 }]);
});
