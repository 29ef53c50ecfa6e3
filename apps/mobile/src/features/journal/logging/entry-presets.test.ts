import { getEntryPresets } from "./entry-presets";

const unseenState = { entries: [], rating: null, rateAction: null, isMarkedWatched: false };

function buildRateAction(day) {
  return { rating: 4, ratedAt: new Date(2026, 10, day, 12).toISOString() };
}

test.each([
  ["no history", {}, false],
  ["an earlier entry", { entries: [{ watchedOn: "2020-01-01" }] }, true],
  ["only a later entry", { entries: [{ watchedOn: "2026-12-01" }] }, false],
  ["a watched mark", { isMarkedWatched: true }, true],
  ["a rating from an earlier day", { rateAction: buildRateAction(27) }, true],
  ["a rating from the same day", { rateAction: buildRateAction(28) }, false],
])("presets Rewatch for %s", (_history, state, expected) => {
  expect(getEntryPresets("2026-11-28", { ...unseenState, ...state }).rewatch).toBe(expected);
});
