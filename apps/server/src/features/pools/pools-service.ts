import type { Page, PageQuery } from "@draftinee/contract/common";
import type { Pool, PoolStanding } from "@draftinee/contract/pools";
import { rankPlayers } from "@draftinee/domain/pool-scoring";

import type { Database } from "#shared/database/connection";
import { createPage, decodeOffsetCursor } from "#shared/http/pagination";

import { getBallot } from "./ballot-queries";
import { listCategories } from "./category-queries";
import { listNominatedMovies } from "./nominee-movie-queries";
import { listPlayers } from "./player-queries";
import { readPoolAsPlayer } from "./pool-access";

export function getPool(database: Database, poolId: string, userId: string): Promise<Pool> {
  return readPoolAsPlayer(database, poolId, userId, async (snapshot, pool) => ({
    ...pool,
    categories: await listCategories(snapshot, poolId),
    movies: await listNominatedMovies(snapshot, poolId, userId),
    players: await listPlayers(snapshot, poolId),
    ballot: await getBallot(snapshot, poolId, userId),
  }));
}

export function getLeaderboard(
  database: Database,
  poolId: string,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<PoolStanding>> {
  const offset = decodeOffsetCursor(cursor);
  return readPoolAsPlayer(database, poolId, userId, async (snapshot) => {
    const categories = await listCategories(snapshot, poolId);
    const standings = rankPlayers(categories, await listPlayers(snapshot, poolId));
    return createPage(standings.slice(offset), limit, () => offset + limit);
  });
}
