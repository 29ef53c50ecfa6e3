import { expect, test, vi } from "vitest";

import { setUpTestServer } from "#test/test-server";

import { runTransaction } from "./transaction";

const server = setUpTestServer();

test("completes both transactions of a deadlock", async () => {
  const lockedKeys = new Set();
  const lockInOrder = (firstKey, secondKey) =>
    runTransaction(server.database, async (transaction) => {
      await transaction.query("select pg_advisory_xact_lock($1)", [firstKey]);
      lockedKeys.add(firstKey);
      await vi.waitUntil(() => lockedKeys.size === 2, { timeout: 5000 });
      await transaction.query("select pg_advisory_xact_lock($1)", [secondKey]);
      return firstKey;
    });

  expect(await Promise.all([lockInOrder(1, 2), lockInOrder(2, 1)])).toEqual([1, 2]);
});
