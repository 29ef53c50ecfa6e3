import { ROUNDS } from "./leagues";
import { sumPoints } from "./scores";

export const VETO_PERIOD_HOURS = 24;
export const MAX_MOVIES_PER_SIDE = ROUNDS.max;
/** Per manager and league. */
export const MAX_OPEN_OFFERS = 20;

type ScoredMovie = { aggregate: number | null };

/** Returns the change in the total of a manager who trades `given` for `received`. */
export function computePointsChange(
  given: readonly ScoredMovie[],
  received: readonly ScoredMovie[],
): number {
  return sumPoints([
    ...received.map((movie) => movie.aggregate),
    ...given.map((movie) => -(movie.aggregate ?? 0)),
  ]);
}

export function violatesEvenTrades(
  league: { evenTradesOnly: boolean },
  terms: { give: readonly unknown[]; get: readonly unknown[] },
): boolean {
  return league.evenTradesOnly && terms.give.length !== terms.get.length;
}
