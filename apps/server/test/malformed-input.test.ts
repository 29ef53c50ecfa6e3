import * as fc from "fast-check";
import { beforeAll, expect, test } from "vitest";

import { createSession } from "#features/auth/session-service";

import { seedEmptyDatabase } from "../../../dev/seed/seed";
import { createApiClient } from "./api-client";
import { operations } from "./operations";
import { buildRequestArbitrary } from "./request-arbitraries";
import { setUpTestServer } from "./test-server";

const server = setUpTestServer();
const idsByTable = {};
let client;

/** The tables whose ids suit a field name or a path segment. */
const TABLES_BY_PATTERN: [RegExp, string[]][] = [
  [/movie|give|get|top4|watch|rating/i, ["movies"]],
  [/user|member|player|collaborator|^toId/i, ["users"]],
  [/league/i, ["leagues"]],
  [/trade/i, ["trades"]],
  [/categor/i, ["pool_categories"]],
  [/nominee/i, ["pool_nominees"]],
  [/pool/i, ["pools"]],
  [/list/i, ["lists"]],
  [/journal/i, ["journal_entries"]],
  [/review/i, ["reviews"]],
  [/conversation/i, ["conversations"]],
  [
    /./,
    ["feed_items", "thoughts", "replies", "messages", "notifications", "filmmakers", "reviews"],
  ],
];

/** These take no input, and would end the session. */
const SESSION_ENDING_OPERATIONS = ["signOut", "signOutEverywhere", "deleteAccount"];

beforeAll(async () => {
  const { context, database, url } = server;
  await seedEmptyDatabase({ context, port: new URL(url).port });
  for (const table of TABLES_BY_PATTERN.flatMap(([, tables]) => tables)) {
    idsByTable[table] = (await database.query(`select id from ${table} limit 20`)).rows.map(
      (row) => row.id,
    );
  }
  const { rows } = await database.query("select id from users where handle = 'sam'");
  client = createApiClient(url, await createSession(database, rows[0].id));
});

function listIds(path, fieldName) {
  const subject = fieldName === "id" ? path.split("/")[1] : fieldName;
  const [, tables] = TABLES_BY_PATTERN.find(([pattern]) => pattern.test(subject));
  return tables.flatMap((table) => idsByTable[table]);
}

// Reads run first and deletions last, so that the seeded records exist for as long as possible.
const orderedOperations = ["get", "post", "patch", "put", "delete"]
  .flatMap((method) => operations.filter((operation) => operation.method === method))
  .filter(({ operationId }) => !SESSION_ENDING_OPERATIONS.includes(operationId));

test.each(orderedOperations)("$method $path never fails on malformed input", async (operation) => {
  const requests = buildRequestArbitrary(operation, (fieldName) =>
    listIds(operation.path, fieldName),
  );
  const property = fc.asyncProperty(requests, async ({ url, body }) => {
    expect((await client[operation.method](url, body)).status).toBeLessThan(500);
  });
  await fc.assert(property, { seed: 10, numRuns: Number(process.env.MALFORMED_INPUT_RUNS ?? 30) });
});
