import { buildEntry } from "@test/builders/journal";
import { buildLeagueSummary } from "@test/builders/league-summaries";
import { buildLeague } from "@test/builders/leagues";
import { currentUser } from "@test/builders/users";

import { buildWidgetSnapshot } from "./build-snapshot";
import { findFeaturedLeague } from "./league-content";

const NOW = new Date(2027, 0, 8, 12);

function buildLeagueWidget(overrides, members = []) {
  const league = overrides && buildLeagueSummary({ id: "7", ...overrides });
  const leagueData = { league, members, userId: currentUser.id, loadedAt: NOW };
  return buildWidgetSnapshot({ leagueData }).LeagueWidget;
}

describe("League widget", () => {
  test("shows the rank, points and dated change of a running season", () => {
    expect(
      buildLeagueWidget({ state: "active", rank: 2, points: 381.6, dailyChange: 2.4 }),
    ).toMatchObject({
      headline: "2nd of 4",
      figure: "381.6",
      caption: "▲ 2.4 on Jan 8",
      url: "draftinee://leagues/7",
    });
  });

  test("speaks a change in words", () => {
    expect(buildLeagueWidget({ state: "active", dailyChange: -0.6 }).accessibilityLabel).toBe(
      "Back Row Society, 1st of 4, 0.0, Down 0.6 on Jan 8",
    );
  });

  test("gives the last row to a user who is ranked below the leaders", () => {
    const members = buildLeague()
      .members.reverse()
      .map((member, index) => ({ ...member, rank: index + 1 }));

    const { rows } = buildLeagueWidget({ state: "active" }, members);

    expect(rows.map(({ marker, title }) => `${marker} ${title}`)).toEqual([
      "1 Theo",
      "2 Priya",
      "4 You",
    ]);
  });

  test("shows the next draft in the phone's time zone", () => {
    expect(
      buildLeagueWidget({ draftAt: new Date(2027, 0, 9, 19, 30).toISOString() }),
    ).toMatchObject({
      headline: "Draft on Jan 9",
      figure: expect.stringMatching(/^7:30\sPM$/),
      url: "draftinee://leagues/7/draft",
    });
  });

  test.each([
    ["The draft is live", { state: "drafting" }],
    ["Draft postponed", { startFailure: "missing_teams" }],
    ["Champion", { state: "complete", championId: currentUser.id }],
    ["No league yet", undefined],
  ])("has the state %s", (expectedHeadline, overrides) => {
    expect(buildLeagueWidget(overrides).headline).toBe(expectedHeadline);
  });

  test.each([
    ["tomorrow", "setup", new Date(2027, 0, 9)],
    ["next month", "active", new Date(2027, 1, 9)],
  ])(
    "with a running season and a draft %s, features the %s league",
    (_, expectedState, draftAt) => {
      const leagues = [{ state: "active" }, { draftAt: draftAt.toISOString() }].map(
        buildLeagueSummary,
      );

      expect(findFeaturedLeague(leagues, NOW).state).toBe(expectedState);
    },
  );
});

describe("Diary widget", () => {
  const buildDiaryWidget = (entries) => buildWidgetSnapshot({ entries }).DiaryWidget;

  test("leads with the latest film and its rating", () => {
    expect(buildDiaryWidget([buildEntry("Anora", { rating: 3.5 })])).toMatchObject({
      headline: "Anora",
      caption: "Nov 24 · ★★★½",
    });
  });

  test("lists the three films before the latest", () => {
    const { rows } = buildDiaryWidget(["A", "B", "C", "D", "E"].map((title) => buildEntry(title)));

    expect(rows.map(({ title }) => title)).toEqual(["B", "C", "D"]);
  });

  test("offers to log the first film", () => {
    expect(buildDiaryWidget([])).toMatchObject({
      headline: "Log your first film",
      url: "draftinee://log",
    });
  });
});
