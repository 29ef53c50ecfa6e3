import { buildPage } from "@test/builders/common";
import { buildLeague } from "@test/builders/leagues";
import { buildMovie } from "@test/builders/movies";
import { buildLeagueHome, buildRosterEntry } from "@test/builders/season";
import { currentUser } from "@test/builders/users";
import { createTestApp, pressControl } from "@test/test-app";
import { screen } from "@testing-library/react-native";

import { describeEvent } from "../activity/describe-event";
import { computeChartLines } from "./chart-geometry";

const league = buildLeague({ state: "active" });
const [sam, maya, priya, theo] = league.members;

function buildStandings(mayaPoints, samPoints) {
  return [
    { ...maya, rank: 1, points: mayaPoints },
    { ...sam, rank: 2, points: samPoints, dailyChange: 2.4 },
    priya,
    theo,
  ];
}

async function openLeague(subpath, leagueOverrides = {}, homeOverrides = {}) {
  const app = createTestApp();
  app.api.respond(
    "getLeagueHome",
    buildLeagueHome({ ...league, ...leagueOverrides }, homeOverrides),
  );
  await app.open(`/leagues/${league.id}${subpath}`);
  return app;
}

describe("standings", () => {
  test("summarize the user's rank, daily change and gap to the leader", async () => {
    await openLeague("", { members: buildStandings(388.5, 381.6) });

    expect(screen.getByText("2nd of 4 · 41 days left")).toBeOnTheScreen();
    expect(screen.getByLabelText("Up 2.4 today")).toBeOnTheScreen();
    expect(screen.getByText("6.9 behind Maya")).toBeOnTheScreen();
  });

  test("open the roster of a pressed team", async () => {
    await openLeague("", {}, { rosterEntries: [buildRosterEntry(maya, { title: "Flow" })] });

    await pressControl(/Best: Flow/);

    expect(screen.getByRole("radio", { name: "Maya" })).toBeChecked();
    expect(screen.getByText("Flow")).toBeOnTheScreen();
  });

  test("are charted on one scale, with samples spaced by date", () => {
    const history = [
      { date: "2027-01-01", points: [0, 0] },
      { date: "2027-01-02", points: [80, 0] },
      { date: "2027-01-05", points: [80, 160] },
    ];

    expect(computeChartLines(history, 100, 10).map((line) => line.join(" "))).toEqual([
      "0,10 25,5 100,5",
      "0,10 25,10 100,0",
    ]);
  });
});

test.each([
  [4, 4.2, 2.4, "Flow +2.4", "Letterboxd rose to 4.2"],
  [4.24, 4.21, -0.4, "Flow −0.4", "Letterboxd fell to 4.21"],
  [null, 4.2, 2.4, "Flow +2.4", "Letterboxd opened at 4.2"],
  [4.2, null, -2.4, "Flow −2.4", "Letterboxd no longer has a score"],
])(
  "explains a Letterboxd change from %s to %s",
  (previous, current, pointsChange, title, detail) => {
    const event = {
      kind: "score",
      movie: { title: "Flow" },
      pointsChange,
      previousScores: { lb: previous, imdb: 8, tmdb: 8 },
      scores: { lb: current, imdb: 8, tmdb: 8 },
    };

    expect(describeEvent(event, buildLeagueHome(league), sam.userId)).toEqual({ title, detail });
  },
);

test("names the manager whose movie changed its score", () => {
  const entry = buildRosterEntry(maya, { title: "Flow" });
  const home = buildLeagueHome(league, { rosterEntries: [entry] });
  const event = {
    kind: "score",
    movie: entry.movie,
    pointsChange: 4,
    previousScores: { lb: 4, imdb: null, tmdb: null },
    scores: { lb: 4.2, imdb: null, tmdb: null },
  };

  expect(describeEvent(event, home, sam.userId).detail).toBe("Letterboxd rose to 4.2 · Maya");
});

describe("rosters", () => {
  test("show an unscored movie with a dash and its release date", async () => {
    const entry = buildRosterEntry(sam, {
      title: "Moth",
      aggregate: null,
      releaseDate: "2099-05-01",
    });

    await openLeague("?tab=rosters", {}, { rosterEntries: [entry] });

    expect(screen.getByRole("button", { name: /Moth/ })).toHaveTextContent(/May 1, 2099.*–$/);
  });

  test("let the owner replace a delayed movie", async () => {
    const entry = buildRosterEntry(sam, { title: "Low Orbit" }, { isDelayed: true });
    const replacement = buildMovie({ title: "Moth" });
    const app = await openLeague("?tab=rosters", {}, { rosterEntries: [entry] });
    app.api.respond("searchReplacements", buildPage([replacement]));
    app.api.respond("replaceDelayedMovie");

    await pressControl("Replace Low Orbit");
    await pressControl("Choose Moth");
    await pressControl("Replace");

    expect(app.api.listBodies("replaceDelayedMovie")).toEqual([
      { movieId: entry.movie.id, replacementId: replacement.id },
    ]);
  });
});

describe("a complete league", () => {
  test("explains a title won on the tie rule", async () => {
    await openLeague("", {
      state: "complete",
      championId: maya.userId,
      members: buildStandings(380, 380),
    });

    expect(screen.getByRole("heading", { name: "Maya" })).toBeOnTheScreen();
    expect(
      screen.getByText("380.0 points · won the tie with the earlier draft slot"),
    ).toBeOnTheScreen();
  });

  test("starts its next season with the same settings", async () => {
    const app = await openLeague("", { state: "complete", championId: currentUser.id, rounds: 7 });
    app.api.respond("startNextSeason", league);

    await pressControl("Start next season");
    await pressControl("Create and invite everyone");

    expect(app.api.listBodies("startNextSeason")).toMatchObject([
      { name: "Back Row Society", teamCount: 4, rounds: 7 },
    ]);
  });
});

describe("settings", () => {
  test("say when the season can be closed", async () => {
    await openLeague("/settings");

    expect(screen.getByRole("button", { name: "Close season" })).toBeDisabled();
    expect(screen.getByText("You can close the season from Dec 31, 2024")).toBeOnTheScreen();
  });

  test("remove a member only after confirmation", async () => {
    const app = await openLeague("/settings");
    app.api.respond("removeLeagueMember");
    await pressControl("Manage Maya");
    await pressControl("Remove from league");
    expect(app.api.listRequests("removeLeagueMember")).toEqual([]);

    await pressControl("Remove");

    expect(app.api.listRequests("removeLeagueMember")).toMatchObject([
      { params: { userId: maya.userId } },
    ]);
  });

  test("turn Even trades only back off when saving fails", async () => {
    const app = await openLeague("/settings");
    app.api.refuse("updateLeague", 403, "Only the commissioner can do that");

    await pressControl("Even trades only", "switch");

    await screen.findByText("Only the commissioner can do that");
    expect(screen.getByRole("switch", { name: "Even trades only" })).not.toBeChecked();
  });

  test("offer other members none of the commissioner's controls", async () => {
    await openLeague("/settings", { commissionerId: maya.userId });

    expect(screen.getByRole("button", { name: "Leave league" })).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /Manage|Close season/ })).toBeNull();
    expect(screen.queryByRole("switch")).toBeNull();
  });

  test("return to the Leagues tab after leaving", async () => {
    const app = await openLeague("/settings");
    app.api.respond("leaveLeague");

    await pressControl("Leave league");
    await pressControl("Leave");

    expect(app.getPathname()).toBe("/leagues");
  });
});
