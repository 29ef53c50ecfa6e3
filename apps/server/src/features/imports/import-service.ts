import { randomUUID } from "node:crypto";
import { unescape } from "node:querystring";

import type { ImportSummary } from "@draftinee/contract/imports";

import { lockCurrentUser } from "#features/users/users-service";
import type { ServerContext } from "#shared/context";
import type { Database, Queryable } from "#shared/database/connection";
import { runTransaction } from "#shared/database/transaction";
import { NotFoundError } from "#shared/http/errors";
import { enqueueJob } from "#shared/jobs/job";

import { notifyImportWorker, runImportJob } from "./import-jobs";
import { findImport, insertBatch, insertImport, type ImportKey } from "./import-queries";
import { deleteUnmatchedRows } from "./import-row-queries";
import { upsertMatch } from "./matching/match-queries";
import { parseUpload } from "./parsing/parse-upload";
import { createSourceFile } from "./parsing/parsed-row";
import { generateBatches, writeBatch } from "./writing/batch-writer";

export async function requireImport(database: Queryable, key: ImportKey): Promise<ImportSummary> {
  const summary = await findImport(database, key);
  if (!summary) throw new NotFoundError("Import not found");
  return summary;
}

/** Parses `file` and stores its rows for the job. A file that is refused stores nothing. */
export async function startImport(
  { database, jobQueue }: ServerContext,
  userId: string,
  { id: importId = randomUUID(), file }: { id?: string; file: File },
): Promise<ImportSummary> {
  const key = { importId, userId };
  // React Native percent-encodes the name of an uploaded file.
  const upload = createSourceFile(unescape(file.name), Buffer.from(await file.arrayBuffer()));
  const rows = await parseUpload(upload);

  const summary = await runTransaction(database, async (transaction) => {
    await lockCurrentUser(transaction, userId);
    if (await insertImport(transaction, key, upload.path, rows.length)) {
      let batchIndex = 0;
      for await (const batch of generateBatches(rows)) {
        await insertBatch(transaction, importId, batchIndex++, batch);
      }
      await enqueueJob(jobQueue, transaction, runImportJob, { importId });
    }
    return requireImport(transaction, key);
  });
  notifyImportWorker(jobQueue);
  return summary;
}

/** Imports every waiting row of the film as `movieId`, and remembers the choice. */
export function chooseMatch(
  database: Database,
  key: ImportKey,
  filmKey: string,
  movieId: string,
): Promise<void> {
  const { userId } = key;
  return runTransaction(database, async (transaction) => {
    await lockCurrentUser(transaction, userId);
    await requireImport(transaction, key);
    const unmatchedGroups = await deleteUnmatchedRows(transaction, userId, filmKey);
    if (unmatchedGroups.length === 0) return;

    await upsertMatch(transaction, userId, filmKey, movieId);
    for (const { importId, parsedRows } of unmatchedGroups) {
      for await (const batch of generateBatches(parsedRows.map((row) => ({ ...row, movieId })))) {
        await writeBatch(transaction, { importId, userId }, batch);
      }
    }
  });
}
