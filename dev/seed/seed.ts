import type { RunningServer } from "@draftinee/server/server";

import { seedCatalog } from "./seed-catalog";
import type { SeedContext } from "./seed-context";
import { seedFollows } from "./seed-follows";
import { seedImports } from "./seed-imports";
import { seedJournal } from "./seed-journal";
import { seedLeagues } from "./seed-leagues";
import { seedLists } from "./seed-lists";
import { seedMembers } from "./seed-members";
import { seedMessages } from "./seed-messages";
import { seedNotifications } from "./seed-notifications";
import { seedPools } from "./seed-pools";
import { seedProfiles } from "./seed-profiles";
import { seedSeasons } from "./seed-seasons";
import { seedSocial } from "./seed-social";

export async function seedEmptyDatabase(server: RunningServer): Promise<void> {
  const { context } = server;
  const { rowCount } = await context.database.query("select from users limit 1");
  if (rowCount) return;

  const members = await seedMembers(server);
  // The other steps need the sample movies, which must never share a catalog with TMDB's.
  if (context.movieProvider) return;

  const seed: SeedContext = { context, members, getMovieId: await seedCatalog(context.database) };
  await seedProfiles(seed);
  await seedFollows(seed);
  await seedJournal(seed);
  await seedLists(seed);
  await seedImports(seed);
  await seedSocial(seed);
  await seedSeasons(seed);
  await seedLeagues(seed);
  await seedPools(seed);
  await seedMessages(seed);
  await seedNotifications(seed);
}
