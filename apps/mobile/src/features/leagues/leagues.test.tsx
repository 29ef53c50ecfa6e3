import { buildPage } from "@test/builders/common";
import { buildLeague } from "@test/builders/leagues";
import { buildLeagueHome } from "@test/builders/season";
import { buildUser } from "@test/builders/users";
import { advanceTime, createTestApp, pressControl } from "@test/test-app";
import { fireEvent, screen } from "@testing-library/react-native";

const EMPTY_PAGE = { ...buildPage([]), invites: [] };

async function openCreateLeague(eligibleCount = 300) {
  const app = createTestApp();
  app.api.respond("countEligibleMovies", { eligibleCount });
  await app.open("/leagues");
  await pressControl("Create league");
  return app;
}

test.each([
  [300, 0],
  [400, 1],
])("after about %i ms of loading shows %i skeletons", async (elapsedMs, expected) => {
  const app = createTestApp();
  app.api.respond("listLeagues", () => new Promise(() => {}));
  await app.open("/leagues");

  await advanceTime(elapsedMs);

  expect(screen.queryAllByLabelText("Loading")).toHaveLength(expected);
});

test("loads the list on Retry after a failure", async () => {
  const app = createTestApp();
  app.api.refuse("listLeagues", 500, "Something went wrong");
  await app.open("/leagues");
  app.api.respond("listLeagues", EMPTY_PAGE);

  await pressControl("Retry");

  expect(screen.getByText("Start a league")).toBeOnTheScreen();
});

test("shows an invite as soon as the server announces it", async () => {
  const app = createTestApp();
  app.api.respond("listLeagues", EMPTY_PAGE);
  await app.open("/leagues");
  const { id, name, draftAt, commissionerId } = buildLeague();
  app.api.respond("listLeagues", {
    ...EMPTY_PAGE,
    invites: [{ leagueId: id, leagueName: name, draftAt, invitedBy: buildUser("Maya") }],
  });

  await app.publishEvent(`user:${commissionerId}`, { type: "invalidate", cacheTags: ["leagues"] });

  expect(screen.getByText(/Maya invited you/)).toBeOnTheScreen();
});

test("warns when the season has fewer films than picks", async () => {
  await openCreateLeague(12);

  expect(screen.getByRole("alert")).toHaveTextContent(/12 eligible films for 20 picks/);
});

test("refuses a draft time in the past under its field", async () => {
  await openCreateLeague();
  await fireEvent.changeText(screen.getByLabelText("League name"), "Matinee");
  await fireEvent(screen.getByLabelText("Draft day"), "change", new Date(2020, 0, 1));

  await pressControl("Create league");

  expect(screen.getByText("Choose a draft time in the future")).toBeOnTheScreen();
});

test("retries a failed create with the same id", async () => {
  const app = await openCreateLeague();
  app.api.refuse("createLeague", 500, "Something went wrong");
  await fireEvent.changeText(screen.getByLabelText("League name"), "Matinee");

  await pressControl("Create league");
  await pressControl("Create league");

  const [first, second] = app.api.listBodies("createLeague");
  expect(second.id).toBe(first.id);
});

test("asks before discarding a typed league", async () => {
  await openCreateLeague();
  await fireEvent.changeText(screen.getByLabelText("League name"), "Matinee");

  await pressControl("Back");

  expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
});

test("opens the league after joining by code", async () => {
  const app = createTestApp();
  const league = buildLeague();
  app.api.respond("joinLeague", league);
  await app.open("/leagues/join?code=reel42");

  await pressControl("Join league");

  expect(app.getPathname()).toBe(`/leagues/${league.id}`);
});

describe("a league with an open seat", () => {
  const league = buildLeague({ teamCount: 6 });

  async function openLobby() {
    const app = createTestApp();
    app.api.respond("getLeagueHome", buildLeagueHome(league));
    await app.open(`/leagues/${league.id}`);
    return app;
  }

  test("is shared with its link and its code", async () => {
    const app = await openLobby();

    await pressControl("Share code");

    expect(app.services.shareText).toHaveBeenCalledWith(
      "Join Back Row Society on Draftinee: https://draftinee.test/s/leagues/REEL42 (code REEL42)",
    );
  });

  test("invites a listed member by their handle", async () => {
    const app = await openLobby();
    app.api.respond("searchUsers", buildPage([buildUser("Lena")]));
    app.api.respond("inviteLeagueMember");

    await pressControl("Invite members");
    await pressControl("Invite Lena");

    expect(app.api.listBodies("inviteLeagueMember")).toEqual([{ handle: "lena" }]);
  });
});
