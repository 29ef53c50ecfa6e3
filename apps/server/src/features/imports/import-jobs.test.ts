import { beforeAll, expect, inject, onTestFinished, test } from "vitest";

import { closeContext, openContext } from "#shared/context";
import { createApiClient } from "#test/api-client";
import { createTemporaryDatabase, dropDatabase } from "#test/database";
import {
  buildUpload,
  DIARY_HEADER,
  importFile,
  listUnmatchedFilms,
  waitForImport,
} from "#test/factories/imports";
import { listEntries, postEntry } from "#test/factories/journal";
import { createMovie } from "#test/factories/movies";
import { createUser, createUsers } from "#test/factories/users";
import { setUpTestServer, startTestServer } from "#test/test-server";

import { processNextBatch, runImportJob } from "./import-jobs";
import { insertBatch, insertImport } from "./import-queries";
import { startImport } from "./import-service";

const DIARY_LINES = [
  DIARY_HEADER,
  ",Heat,1995,,,,,2021-05-30",
  ",Heat,1995,,,,,2024-05-30",
  ",Unknown,2000,,,,,2021-05-30",
  ",Heat,1995,,,,,someday",
];

const server = setUpTestServer();
let heat;

beforeAll(async () => {
  heat = await createMovie(server, { title: "Heat", year: 1995 });
});

test("completes in the background with a summary that accounts for every row", async () => {
  const user = await createUser(server);
  await postEntry(user, heat, { watchedOn: "2024-05-30" });

  const { body } = await user.post("/imports", buildUpload("diary.csv", DIARY_LINES));

  expect(await waitForImport(user, body.id)).toMatchObject({
    state: "complete",
    rowCount: 4,
    counts: { imported: 1, present: 1, unmatched: 1, skipped: 1 },
    importedKinds: [{ kind: "entry", count: 1 }],
  });
});

test("resumes on another server after the first one crashes between two batches", async () => {
  const databaseUrl = await createTemporaryDatabase(inject("templateUrl"));
  onTestFinished(() => dropDatabase(databaseUrl));
  const firstServer = await startTestServer(databaseUrl);
  const user = await createUser(firstServer);
  await createMovie(firstServer, { title: "Heat", year: 1995 });
  await firstServer.stop();

  // Like a crashed worker, this context takes the job, writes one batch and never reports back.
  const context = await openContext(firstServer.context.config, {});
  const upload = buildUpload("diary.csv", [DIARY_HEADER, ...Array(600).fill(DIARY_LINES[1])]);
  const { id } = await startImport(context, user.id, { file: upload.get("file") });
  await context.jobQueue.fetch(runImportJob.name);
  await processNextBatch(context, id);
  await closeContext(context);
  const secondServer = await startTestServer(databaseUrl);
  onTestFinished(secondServer.stop);

  expect(await waitForImport(createApiClient(secondServer.url, user.token), id)).toMatchObject({
    state: "complete",
    counts: { imported: 600, present: 0 },
  });
});

test("is marked failed when its job has no retry left", async () => {
  const user = await createUser(server);
  const importId = crypto.randomUUID();
  await insertImport(server.database, { importId, userId: user.id }, "diary.csv", 1);
  await insertBatch(server.database, importId, 0, [{ title: "A row with no kind" }]);

  await server.context.jobQueue.send(runImportJob.name, { importId }, { retryLimit: 0 });

  expect((await waitForImport(user, importId)).state).toBe("failed");
});

test("leaves no entry when it is undone while it runs", async () => {
  const user = await createUser(server);
  const { body } = await user.post("/imports", buildUpload("diary.csv", DIARY_LINES));

  await Promise.all([
    processNextBatch(server.context, body.id),
    user.delete(`/imports/${body.id}`),
  ]);

  expect(await listEntries(user)).toEqual([]);
});

test("starts once when an upload is retried with its id", async () => {
  const user = await createUser(server);
  const id = crypto.randomUUID();

  await user.post("/imports", buildUpload("diary.csv", DIARY_LINES, id));
  await user.post("/imports", buildUpload("diary.csv", DIARY_LINES, id));

  expect((await user.get("/imports")).body.items).toMatchObject([{ id }]);
});

test("decodes the file name that React Native sends", async () => {
  const summary = await importFile(await createUser(server), "My%20diary.csv", DIARY_LINES);

  expect(summary.fileName).toBe("My diary.csv");
});

test("refuses a file over 20 MB", async () => {
  const user = await createUser(server);

  const { body } = await user.post(
    "/imports",
    buildUpload("a.csv", Buffer.alloc(20 * 2 ** 20 + 1)),
  );

  expect(body).toEqual({ error: "Choose a file of 20 MB or less" });
});

test("is hidden from every other user", async () => {
  const [owner, outsider] = await createUsers(server, 2);
  const summary = await importFile(owner, "diary.csv", DIARY_LINES);
  const [{ filmKey }] = await listUnmatchedFilms(owner, summary);
  const path = `/imports/${summary.id}`;

  const responses = await Promise.all([
    outsider.get(path),
    outsider.get(`${path}/rows?filter=imported`),
    outsider.get(`${path}/unmatched-films`),
    outsider.put(`${path}/matches/${filmKey}`, { movieId: heat.id }),
    outsider.delete(path),
    outsider.post("/imports", buildUpload("diary.csv", DIARY_LINES, summary.id)),
  ]);

  expect(responses.map((response) => response.status)).toEqual([404, 404, 404, 404, 404, 404]);
});
