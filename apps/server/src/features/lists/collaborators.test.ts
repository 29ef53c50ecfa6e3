import { describe, expect, test } from "vitest";

import { getEditTime } from "#test/edit-times";
import { createCollaborativeList, createList, listMovieTitles } from "#test/factories/lists";
import { createMovie } from "#test/factories/movies";
import { createUser, createUsers } from "#test/factories/users";
import { setUpTestServer } from "#test/test-server";
import { openSocket } from "#test/test-socket";

const server = setUpTestServer();

describe("editing", () => {
  test("keeps both an offline reorder and another collaborator's added movie", async () => {
    const { owner, collaborator, path, movies } = await createCollaborativeList(server);
    const movie = await createMovie(server, { title: "Diva" });
    const moves = [{ movieId: movies[2].id, sortKey: 1 }];

    await owner.put(`${path}/items/${movie.id}?editedAt=${getEditTime(20)}`);
    await collaborator.patch(`${path}/items`, { moves, editedAt: getEditTime(10) });

    expect(await listMovieTitles(owner, path)).toEqual(["Casino", "Alien", "Brazil", "Diva"]);
  });

  test("credits a movie to whoever added it first by edit time", async () => {
    const { owner, collaborator, path } = await createCollaborativeList(server, { titles: [] });
    const movie = await createMovie(server);

    await owner.put(`${path}/items/${movie.id}?editedAt=${getEditTime(20)}`);
    await collaborator.put(`${path}/items/${movie.id}?editedAt=${getEditTime(10)}`);

    const { body } = await owner.get(path);
    expect(body.items).toMatchObject([{ addedBy: collaborator.id, addedByName: "Cleo" }]);
  });

  test("tells the other editors' apps to reload", async () => {
    const { owner, collaborator, path } = await createCollaborativeList(server);
    const socket = await openSocket(server, owner);

    await collaborator.put(`${path}/items/${(await createMovie(server)).id}`);

    expect(await socket.waitForFrame("invalidate")).toMatchObject({ cacheTags: ["lists"] });
  });

  test("lets a collaborator remove their own item", async () => {
    const { collaborator, path } = await createCollaborativeList(server, { titles: [] });
    const movie = await createMovie(server);
    await collaborator.put(`${path}/items/${movie.id}`);

    await collaborator.delete(`${path}/items/${movie.id}`);

    expect(await listMovieTitles(collaborator, path)).toEqual([]);
  });

  test("refuses a collaborator's removal of another member's item", async () => {
    const { collaborator, path, movies } = await createCollaborativeList(server);

    expect(await collaborator.delete(`${path}/items/${movies[0].id}`)).toEqual({
      status: 403,
      body: { error: "You can remove only the films that you added" },
    });
  });

  test("refuses a collaborator's change to the settings", async () => {
    const { collaborator, list } = await createCollaborativeList(server);

    expect((await collaborator.post("/lists", { ...list, visibility: "public" })).status).toBe(403);
  });

  test("refuses a collaborator's deletion of the list", async () => {
    const { collaborator, path } = await createCollaborativeList(server);

    expect((await collaborator.delete(path)).status).toBe(403);
  });
});

describe("membership", () => {
  test("notifies an invited member", async () => {
    const { owner, path } = await createList(server, { collaborative: true });
    const invitee = await createUser(server);
    const socket = await openSocket(server, invitee);

    await owner.put(`${path}/collaborators/${invitee.id}`);

    expect(await socket.waitForFrame("notification")).toMatchObject({
      kind: "invite",
      title: "Olive invited you to a list",
      body: "Night trains",
      path,
    });
  });

  test("shows the list among the collaborator's own lists", async () => {
    const { collaborator, list } = await createCollaborativeList(server);

    expect((await collaborator.get("/lists")).body.items).toMatchObject([{ id: list.id }]);
  });

  test("refuses an invite to a list that is not collaborative", async () => {
    const { owner, path } = await createList(server);
    const invitee = await createUser(server);

    expect((await owner.put(`${path}/collaborators/${invitee.id}`)).status).toBe(409);
  });

  test("refuses an invite from a collaborator", async () => {
    const { collaborator, path } = await createCollaborativeList(server);
    const invitee = await createUser(server);

    expect((await collaborator.put(`${path}/collaborators/${invitee.id}`)).status).toBe(403);
  });

  test("refuses the 51st collaborator", async () => {
    const { owner, path } = await createList(server, { collaborative: true });
    const [lastInvitee, ...invitees] = await createUsers(server, 51);
    for (const invitee of invitees) await owner.put(`${path}/collaborators/${invitee.id}`);

    const { body } = await owner.put(`${path}/collaborators/${lastInvitee.id}`);

    expect(body).toEqual({ error: "A list can have up to 50 collaborators" });
  });

  test("refuses the queued edit of a removed collaborator", async () => {
    const { owner, collaborator, path } = await createCollaborativeList(server);
    const movie = await createMovie(server);

    await owner.delete(`${path}/collaborators/${collaborator.id}`);

    const response = await collaborator.put(`${path}/items/${movie.id}?editedAt=${getEditTime(0)}`);
    expect(response.status).toBe(404);
  });

  test("lets a collaborator leave", async () => {
    const { owner, collaborator, path } = await createCollaborativeList(server);

    await collaborator.delete(`${path}/collaborators/${collaborator.id}`);

    expect((await owner.get(path)).body.collaborators).toEqual([]);
  });

  test("ends a collaborator's access when collaboration is turned off", async () => {
    const { owner, collaborator, list, path } = await createCollaborativeList(server);

    await owner.post("/lists", { ...list, collaborative: false });

    expect((await collaborator.get(path)).status).toBe(404);
  });
});

describe("blocks", () => {
  test("refuses an invite to a member who blocked the owner", async () => {
    const { owner, path } = await createList(server, { collaborative: true });
    const invitee = await createUser(server);
    await invitee.put(`/users/${owner.id}/block`);

    expect(await owner.put(`${path}/collaborators/${invitee.id}`)).toEqual({
      status: 403,
      body: { error: "You can't invite this member" },
    });
  });

  test("refuses the edits of a collaborator whom the owner blocked", async () => {
    const { owner, collaborator, path, movies } = await createCollaborativeList(server);

    await owner.put(`/users/${collaborator.id}/block`);

    expect((await collaborator.put(`${path}/items/${movies[0].id}`)).status).toBe(404);
  });

  test("hides the list from a collaborator who blocked the owner", async () => {
    const { owner, collaborator } = await createCollaborativeList(server);

    await collaborator.put(`/users/${owner.id}/block`);

    expect((await collaborator.get("/lists")).body.items).toEqual([]);
  });

  test("hides who added an item from a viewer who blocked them", async () => {
    const { collaborator, path } = await createCollaborativeList(server, {
      titles: [],
      visibility: "public",
    });
    await collaborator.put(`${path}/items/${(await createMovie(server)).id}`);
    const viewer = await createUser(server);

    await viewer.put(`/users/${collaborator.id}/block`);

    expect((await viewer.get(path)).body.items).toMatchObject([
      { addedBy: null, addedByName: null },
    ]);
  });
});
