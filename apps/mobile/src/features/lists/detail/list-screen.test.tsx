import { buildPage } from "@test/builders/common";
import { buildList } from "@test/builders/lists";
import { buildMovie } from "@test/builders/movies";
import { buildUser } from "@test/builders/users";
import { advanceTime, createTestApp, pressControl } from "@test/test-app";
import { fireEvent, screen } from "@testing-library/react-native";

const maya = buildUser("Maya");

async function openList(overrides = {}) {
  const app = createTestApp();
  const list = buildList(overrides);
  app.api.respond("getList", list);
  await app.open(`/lists/${list.id}`);
  return Object.assign(app, { list });
}

function getTitles() {
  return screen.getAllByText(/^(Alien|Brazil|Casino|Diva)$/).map((text) => text.props.children);
}

async function dragItem(from, to) {
  await fireEvent(screen.getByTestId("drag-list"), "reorder", { from, to });
  await advanceTime(50);
}

describe("items", () => {
  test("sends only the dragged item's new key", async () => {
    const { api, list } = await openList();
    api.respond("moveListItems");

    await dragItem(2, 1);

    expect(api.listBodies("moveListItems")).toMatchObject([
      { moves: [{ movieId: list.items[2].movieId, sortKey: 1.5 }] },
    ]);
  });

  test("keeps a drop at the end of the loaded items before the next page", async () => {
    const { api } = await openList({ nextCursor: "next", nextSortKey: 4 });
    api.respond("moveListItems");

    await dragItem(0, 2);

    expect(api.listBodies("moveListItems")).toMatchObject([{ moves: [{ sortKey: 3.5 }] }]);
  });

  test("loads the next page at the end of a ranked list", async () => {
    const { api } = await openList({ nextCursor: "next", nextSortKey: 4 });

    await fireEvent(screen.getByTestId("drag-list"), "endReached");
    await advanceTime(50);

    expect(api.listRequests("getList").at(-1).query.cursor).toBe("next");
  });

  test("keeps an offline reorder across a restart", async () => {
    const app = await openList();
    await app.setOffline(true);
    await pressControl("Options for Alien");
    await pressControl("Move to bottom");

    await app.restart(`/lists/${app.list.id}`);

    expect(getTitles()).toEqual(["Brazil", "Casino", "Alien"]);
  });

  test("marks a film that was added offline as waiting", async () => {
    const app = await openList();
    app.api.respond("searchMovies", buildPage([buildMovie({ title: "Diva" })]));
    await pressControl("Add films");
    await app.setOffline(true);

    await pressControl(/Diva/);
    await pressControl("Done");

    expect(screen.getByRole("button", { name: /Diva.*Waiting to sync/ })).toBeOnTheScreen();
  });

  test("undoes an add with a second press", async () => {
    const app = await openList();
    app.api.respond("searchMovies", buildPage([buildMovie({ title: "Diva" })]));
    await pressControl("Add films");
    await app.setOffline(true);

    await pressControl(/Diva/);
    await pressControl(/Diva/);
    await pressControl("Done");

    expect(getTitles()).toEqual(["Alien", "Brazil", "Casino"]);
  });

  test("shows who added each item of a collaborative list", async () => {
    await openList({ owner: maya, collaborative: true });

    expect(screen.getAllByText(/Added by Maya/)).toHaveLength(3);
  });

  test("tells a collaborator why another member's item cannot be removed", async () => {
    await openList({ owner: maya, collaborative: true });

    await pressControl("Options for Alien");

    expect(screen.getByText("You can remove only the films that you added")).toBeOnTheScreen();
  });

  test("offers a viewer no way to edit", async () => {
    await openList({ owner: maya, visibility: "public", canEdit: false });

    expect(getTitles()).toEqual(["Alien", "Brazil", "Casino"]);
    expect(screen.queryAllByRole("button", { name: /^(Add films|Reorder|Options for)/ })).toEqual(
      [],
    );
  });

  test("hides the list when a collaborator's access ends", async () => {
    const app = await openList({ owner: maya, collaborative: true });
    app.api.refuse("getList", 404, "List not found");

    await app.restart(`/lists/${app.list.id}`);

    expect(screen.getByText("List not found")).toBeOnTheScreen();
    expect(screen.queryByText("Alien")).toBeNull();
  });
});

describe("editor", () => {
  async function createListOffline() {
    const app = createTestApp();
    await app.open("/lists/new");
    await app.setOffline(true);
    await fireEvent.changeText(screen.getByLabelText("Title"), "Heists");
    await pressControl("Ranked", "switch");
    await pressControl("Create list");
    return app;
  }

  test("opens a list that was created offline", async () => {
    await createListOffline();

    expect(await screen.findByRole("heading", { name: "Heists" })).toBeOnTheScreen();
  });

  test("sends a list that was created offline on reconnect, as private", async () => {
    const app = await createListOffline();
    app.api.respond("saveList");

    await app.setOffline(false);

    expect(app.api.listBodies("saveList")).toMatchObject([
      { title: "Heists", ranked: true, visibility: "private" },
    ]);
  });

  test("asks for a title", async () => {
    await createTestApp().open("/lists/new");

    await pressControl("Create list");

    expect(screen.getByText("Give your list a title")).toBeOnTheScreen();
  });

  test("shows an offline change of visibility on the list", async () => {
    const app = await openList();
    await app.setOffline(true);
    await app.navigate(`/lists/${app.list.id}/edit`);

    await pressControl("Public", "radio");
    await pressControl("Save");

    expect(screen.getByText("Ranked list · 3 films · Public")).toBeOnTheScreen();
  });

  test("deletes a list after confirmation", async () => {
    const { api, list } = await openList();
    api.respond("deleteList");

    await pressControl("List options");
    await pressControl("Delete list");
    await pressControl("Delete");

    expect(api.listRequests("deleteList")).toMatchObject([{ params: { id: list.id } }]);
  });
});

describe("sharing", () => {
  test("shares a public list's link at once", async () => {
    const { services } = await openList({ visibility: "public", shareSlug: "abc" });

    await pressControl("Share list");

    expect(services.shareText).toHaveBeenCalledWith(
      "Night trains, a list on Draftinee: https://draftinee.test/s/lists/abc",
    );
  });

  test("asks before sharing a private list", async () => {
    const { services } = await openList();

    await pressControl("Share list");

    expect(screen.getByText("Share this private list?")).toBeOnTheScreen();
    expect(services.shareText).not.toHaveBeenCalled();
  });

  test("changes a private list to link visibility and then shares it", async () => {
    const { api, services } = await openList();
    api.respond("saveList");

    await pressControl("Share list");
    await pressControl("Create link");

    expect(api.listBodies("saveList")).toMatchObject([{ ranked: true, visibility: "link" }]);
    expect(services.shareText).toHaveBeenCalledTimes(1);
  });

  test("opens a share link by its slug", async () => {
    const app = createTestApp();
    app.api.respond("getList", buildList({ owner: maya, canEdit: false }));

    await app.open("/s/lists/abc");

    expect(app.api.listRequests("getList")).toMatchObject([{ params: { id: "abc" } }]);
  });
});

describe("collaborators", () => {
  test("invites a member", async () => {
    const { api, list } = await openList({ collaborative: true });
    api.respond("searchUsers", buildPage([{ ...maya, isFollowing: true }]));
    api.respond("inviteListCollaborator");

    await pressControl("Invite collaborators");
    await pressControl("Invite Maya");

    expect(api.listRequests("inviteListCollaborator")).toMatchObject([
      { params: { id: list.id, userId: maya.id } },
    ]);
  });

  test("removes a collaborator after confirmation", async () => {
    const { api } = await openList({ collaborative: true, collaborators: [maya] });
    api.respond("removeListCollaborator");

    await pressControl("1 collaborator");
    await pressControl("Remove Maya");
    await pressControl("Remove");

    expect(api.listRequests("removeListCollaborator")).toMatchObject([
      { params: { userId: maya.id } },
    ]);
  });
});
