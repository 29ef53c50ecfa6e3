import { buildWidgetSnapshot } from "@/features/widgets/build-snapshot";

import { buildEntry } from "./builders/journal";
import { buildLeagueSummary } from "./builders/league-summaries";
import { buildLeague } from "./builders/leagues";
import { buildMovie } from "./builders/movies";
import { currentUser } from "./builders/users";

export const sampleSnapshot = buildWidgetSnapshot({
  leagueData: {
    league: buildLeagueSummary({ state: "active", points: 381.6, dailyChange: 2.4 }),
    members: [{ ...buildLeague().members[0], points: 381.6 }],
    userId: currentUser.id,
    loadedAt: new Date(2027, 0, 8),
  },
  entries: [
    buildEntry("Anora", { rating: 4 }),
    buildEntry("Flow", { movie: buildMovie({ id: "flow", title: "Flow" }) }),
  ],
});

/** Lists the values of every property named `key` in a rendered widget, in document order. */
export function listValues(node, key) {
  if (typeof node !== "object" || node === null) return [];
  return Object.entries(node).flatMap(([name, value]) =>
    name === key ? [value] : listValues(value, key),
  );
}
