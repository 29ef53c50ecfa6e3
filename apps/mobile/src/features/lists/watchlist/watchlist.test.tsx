import { buildPage } from "@test/builders/common";
import { buildList, buildWatchlistPage } from "@test/builders/lists";
import { buildMovie } from "@test/builders/movies";
import { createTestApp, pressControl } from "@test/test-app";
import { fireEvent, screen } from "@testing-library/react-native";

const heat = buildMovie({ title: "Heat", runtimeMin: 170 });
const flow = buildMovie({ title: "Flow", runtimeMin: 85 });

async function openWatchlist(page = buildWatchlistPage([heat, flow]), list = buildList()) {
  const app = createTestApp();
  app.api.respond("listWatchlist", page);
  app.api.respond("listOwnLists", buildPage([list]));
  app.api.respond("getList", list);
  await app.open("/journal?view=watchlist");
  return Object.assign(app, { list });
}

function getTitles() {
  return screen.getAllByText(/^(Heat|Flow)$/).map((text) => text.props.children);
}

describe("watchlist", () => {
  test("offers to add films when it is empty", async () => {
    const app = await openWatchlist(buildWatchlistPage([]));

    await pressControl("Add films");

    expect(app.getPathname()).toBe("/watchlist/add");
  });

  test("asks the server to sort a watchlist that has unloaded pages", async () => {
    const { api, open } = createTestApp();
    const firstPage = { ...buildWatchlistPage([heat]), nextCursor: "next" };
    api.respond("listWatchlist", ({ query }) => (query.cursor ? new Promise(() => {}) : firstPage));
    await open("/journal?view=watchlist");

    await pressControl("Score", "radio");

    expect(api.listRequests("listWatchlist").at(-1).query.sort).toBe("score");
  });

  test("sorts the saved copy after a restart with no connection", async () => {
    const app = await openWatchlist();
    await app.setOffline(true);
    await app.restart("/journal?view=watchlist");

    await pressControl("Runtime", "radio");

    expect(getTitles()).toEqual(["Flow", "Heat"]);
  });

  test("removes a film offline", async () => {
    const app = await openWatchlist();
    await app.setOffline(true);

    await pressControl("Remove Heat");
    await pressControl("Remove");

    expect(getTitles()).toEqual(["Flow"]);
  });
});

describe("actions on a watchlist film's page, offline", () => {
  async function openMovieOffline(list) {
    const app = await openWatchlist(buildWatchlistPage([heat]), list);
    await app.setOffline(true);
    await pressControl(/Heat.*2024/);
    return app;
  }

  test("shows which of the saved lists contain the film", async () => {
    const list = buildList();
    await openMovieOffline({ ...list, items: [{ ...list.items[0], movieId: heat.id }] });

    await pressControl("Add to list");

    expect(screen.getByRole("button", { name: /Night trains.*Added/ })).toBeOnTheScreen();
  });

  test("sends only the last of several watchlist toggles", async () => {
    const app = await openMovieOffline();
    app.api.respond("addToWatchlist");
    await pressControl("Remove from watchlist");
    await pressControl("Add to watchlist");

    await app.setOffline(false);

    expect(app.api.listRequests("removeFromWatchlist")).toEqual([]);
    expect(app.api.listRequests("addToWatchlist")).toMatchObject([
      { params: { movieId: heat.id } },
    ]);
  });

  test("adds the film to an existing list", async () => {
    const app = await openMovieOffline();
    app.api.respond("addListItem");
    await pressControl("Add to list");
    await pressControl(/Night trains/);

    await app.setOffline(false);

    expect(app.api.listRequests("addListItem")).toMatchObject([
      { params: { id: app.list.id, movieId: heat.id } },
    ]);
  });

  test("starts a new list with the film", async () => {
    const app = await openMovieOffline();
    await pressControl("Add to list");
    await fireEvent.changeText(screen.getByLabelText("New list"), "Heists");
    await pressControl("Create and add");

    await app.restart("/journal?view=lists");
    await pressControl(/Heists/);

    expect(getTitles()).toEqual(["Heat"]);
  });
});
