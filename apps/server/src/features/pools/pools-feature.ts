import type { Feature, ReportableContent } from "#shared/feature";

import { listBallotsOfUser } from "./ballot-queries";
import { listCategories } from "./category-queries";
import { ceremonyRoutes } from "./ceremony-routes";
import { importCeremonyCommand } from "./import-ceremony-command";
import { removeDeletedUser } from "./player-service";
import { deletePool } from "./pool-setup-service";
import { findPoolOfPlayer } from "./pools-queries";
import { poolsRoutes } from "./pools-routes";

const reportablePool: ReportableContent = {
  targetType: "pool",
  async find(database, poolId, reporterId) {
    const pool = await findPoolOfPlayer(database, poolId, reporterId);
    if (!pool) return undefined;
    const categories = await listCategories(database, poolId);
    const entries = [pool, ...categories.flatMap((category) => [category, ...category.nominees])];
    return { authorId: pool.hostId, text: entries.map(({ name }) => name).join("\n") };
  },
  remove: deletePool,
};

export const poolsFeature: Feature = {
  routes: [...poolsRoutes, ...ceremonyRoutes],
  commands: [importCeremonyCommand],
  topics: [
    {
      kind: "pool",
      canSubscribe: async (database, poolId, userId) =>
        (await findPoolOfPlayer(database, poolId, userId)) !== undefined,
    },
  ],
  reportableContent: [reportablePool],
  exportUserData: async (database, userId) => ({
    ballots: await listBallotsOfUser(database, userId),
  }),
  deleteUserData: removeDeletedUser,
};
