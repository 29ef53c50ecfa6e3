import { buildLeagueSummary } from "@test/builders/league-summaries";

import { findDraftLeague, findStandingsLeague } from "./find-league";

const [missed, next, later, drafting, active, complete] = [
  { name: "Missed", draftAt: "2027-01-01T19:00:00.000Z", startFailure: "missing_teams" },
  { name: "Next", draftAt: "2027-01-09T19:00:00.000Z" },
  { name: "Later", draftAt: "2027-02-01T19:00:00.000Z" },
  { name: "Drafting", state: "drafting" },
  { name: "Active", state: "active" },
  { name: "Complete", state: "complete" },
].map(buildLeagueSummary);

test("prefers a live draft to a scheduled one", () => {
  expect(findDraftLeague([next, drafting]).name).toBe("Drafting");
});

test("prefers the next draft to a later one and a missed one", () => {
  expect(findDraftLeague([later, missed, next]).name).toBe("Next");
});

test("prefers the standings of a running season to those of a complete one", () => {
  expect(findStandingsLeague([next, complete, active]).name).toBe("Active");
});
