import { computeAggregate, SCORE_SOURCES, type ScoreSource, type SourceScores } from "./scores";
import { FORMER_MEMBER_NAME } from "./users";

// A league's members can be in any time zone, so its calendar days are UTC days.

const DAY_MS = 86_400_000;
const DAYS_UNTIL_NEXT_DRAFT = 7;

type SeasonWindow = { windowStart: string; windowEnd: string };

function formatUtcDate(timeMs: number): string {
  return new Date(timeMs).toISOString().slice(0, 10);
}

function addYears(isoDate: string, yearCount: number): string {
  const date = new Date(isoDate);
  return formatUtcDate(date.setUTCFullYear(date.getUTCFullYear() + yearCount));
}

/** Returns 0 on and after `windowEnd`, when the season can be closed. */
export function countDaysLeft(windowEnd: string, nowMs: number): number {
  return Math.max(0, Math.ceil((Date.parse(windowEnd) - nowMs) / DAY_MS));
}

/** Returns the part of the window in which movies are not yet released. It can be empty. */
export function getUnreleasedWindow(
  { windowStart, windowEnd }: SeasonWindow,
  nowMs: number,
): SeasonWindow {
  return {
    windowStart: formatUtcDate(Math.max(Date.parse(windowStart), nowMs + DAY_MS)),
    windowEnd,
  };
}

/** Moves the window by whole years until it follows `previous` and is not over. */
export function getNextSeasonSchedule(
  previous: SeasonWindow,
  nowMs: number,
): SeasonWindow & { draftAt: string } {
  let { windowStart, windowEnd } = previous;
  while (windowStart <= previous.windowEnd || countDaysLeft(windowEnd, nowMs) === 0) {
    windowStart = addYears(windowStart, 1);
    windowEnd = addYears(windowEnd, 1);
  }
  const draftAt = new Date(nowMs + DAYS_UNTIL_NEXT_DRAFT * DAY_MS).toISOString();
  return { windowStart, windowEnd, draftAt };
}

/** Returns the source that did most to move the aggregate in the direction in which it moved. */
export function findMainScoreSource(previous: SourceScores, current: SourceScores): ScoreSource {
  const computeChange = (scores: SourceScores): number =>
    (computeAggregate(scores) ?? 0) - (computeAggregate(previous) ?? 0);
  const direction = Math.sign(computeChange(current));
  const computeEffect = (source: ScoreSource): number =>
    direction * computeChange({ ...previous, [source]: current[source] });

  return (
    SCORE_SOURCES.filter((source) => previous[source] !== current[source]).sort(
      (first, second) => computeEffect(second) - computeEffect(first),
    )[0] ?? "lb"
  );
}

export function getMemberName(
  members: readonly { user: { id: string; displayName: string } }[],
  userId: string,
): string {
  return members.find(({ user }) => user.id === userId)?.user.displayName ?? FORMER_MEMBER_NAME;
}

export function sortByDraftSlot<Team extends { draftSlot: number | null }>(
  teams: readonly Team[],
): Team[] {
  return [...teams].sort((first, second) => (first.draftSlot ?? 0) - (second.draftSlot ?? 0));
}
