import type { Queue, SendOptions } from "pg-boss";

import type { ServerContext } from "../context";
import type { Queryable } from "../database/connection";
import type { JobQueue } from "./job-queue";

export type Job<Data extends object = object> = {
  name: string;
  /** A UTC schedule. Each occurrence runs once, however many processes there are. */
  cron?: string;
  queueOptions?: Omit<Queue, "name">;
  handle(context: ServerContext, data: Data): Promise<void>;
};

/** Without `heartbeatSeconds`, the job of a crashed process waits 15 minutes for its retry. */
const DEFAULT_QUEUE_OPTIONS = {
  heartbeatSeconds: 30,
  retryLimit: 3,
  retryDelay: 5,
  retryBackoff: true,
};

export function defineJob<Data extends object>(job: Job<Data>): Job<Data> {
  return job;
}

/** Enqueues through `transaction`, so the job exists only if the transaction commits. */
export async function enqueueJob<Data extends object>(
  jobQueue: JobQueue,
  transaction: Queryable,
  job: Job<Data>,
  data: Data,
  options: SendOptions = {},
): Promise<void> {
  await jobQueue.send(job.name, data, {
    ...options,
    db: { executeSql: (text, values) => transaction.query(text, values) },
  });
}

export async function createQueues(jobQueue: JobQueue, jobs: Job[]): Promise<void> {
  for (const job of jobs) {
    await jobQueue.createQueue(job.name, { ...DEFAULT_QUEUE_OPTIONS, ...job.queueOptions });
  }
}

export async function startWorkers(context: ServerContext, jobs: Job[]): Promise<void> {
  const { jobQueue, logger } = context;
  for (const job of jobs) {
    if (job.cron) await jobQueue.schedule(job.name, job.cron);
    const options = { pollingIntervalSeconds: job.cron ? 10 : 0.5 };
    const workerId: string = await jobQueue.work<object>(job.name, options, async (batch) => {
      // Skips the next polling delay, so that a backlog is not limited to one job per interval.
      jobQueue.notifyWorker(workerId);
      try {
        for (const { data } of batch) await job.handle(context, data);
      } catch (error) {
        logger.error({ err: error, job: job.name }, "job failed");
        throw error;
      }
    });
  }
}
