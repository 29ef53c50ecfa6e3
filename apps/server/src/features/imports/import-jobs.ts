import type { ImportSummary } from "@draftinee/contract/imports";

import { lockUser } from "#features/users/users-queries";
import type { ServerContext } from "#shared/context";
import type { Database } from "#shared/database/connection";
import { runTransaction } from "#shared/database/transaction";
import { defineJob, enqueueJob, type Job } from "#shared/jobs/job";
import type { JobQueue } from "#shared/jobs/job-queue";
import { invalidateUserCaches } from "#shared/realtime/publish";

import {
  deleteBatch,
  findNextBatch,
  listRunningImports,
  updateRunningImport,
} from "./import-queries";
import { matchRows } from "./matching/match-service";
import { IMPORTED_DATA_TAGS, writeBatch } from "./writing/batch-writer";

/** After this long a job enqueues its remainder, so that other imports and a shutdown can proceed. */
const TIME_SLICE_MS = 5000;

type ImportJobData = { importId: string };

function endImport(
  database: Database,
  importId: string,
  state: ImportSummary["state"],
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const ended = await updateRunningImport(transaction, importId, state);
    if (ended) await invalidateUserCaches(transaction, [ended.userId], IMPORTED_DATA_TAGS);
  });
}

/** Writes the next batch exactly once, whenever the process stops. Returns false if none is left. */
export async function processNextBatch(context: ServerContext, importId: string): Promise<boolean> {
  const batch = await findNextBatch(context.database, importId);
  if (!batch) return false;

  const { userId, batchIndex, parsedRows } = batch;
  const rows = await matchRows(context, userId, parsedRows);
  await runTransaction(context.database, async (transaction) => {
    await lockUser(transaction, userId);
    if (await deleteBatch(transaction, importId, batchIndex)) {
      await writeBatch(transaction, { importId, userId }, rows);
    }
  });
  return true;
}

/** Receives an import whose job has used all its retries. */
export const failImportJob = defineJob<ImportJobData>({
  name: "fail-import",
  handle: ({ database }, { importId }) => endImport(database, importId, "failed"),
});

export const runImportJob: Job<ImportJobData> = defineJob({
  name: "run-import",
  queueOptions: { deadLetter: failImportJob.name },
  async handle(context, { importId }) {
    const deadline = Date.now() + TIME_SLICE_MS;
    while (await processNextBatch(context, importId)) {
      if (Date.now() > deadline) {
        return enqueueJob(context.jobQueue, context.database, runImportJob, { importId });
      }
    }
    await endImport(context.database, importId, "complete");
  },
});

/** Makes this process fetch a committed job now, instead of at its next poll. */
export function notifyImportWorker(jobQueue: JobQueue): void {
  const worker = jobQueue.getWipData().find(({ name }) => name === runImportJob.name);
  if (worker) jobQueue.notifyWorker(worker.id);
}

/** pg-boss takes over a minute to retry a crashed process's job. A second job is harmless. */
export async function resumeImports({ database, jobQueue }: ServerContext): Promise<void> {
  for (const data of await listRunningImports(database)) {
    await enqueueJob(jobQueue, database, runImportJob, data);
  }
}
