import { PgBoss } from "pg-boss";
import type { Logger } from "pino";

export type JobQueue = PgBoss;

export function startJobQueue(databaseUrl: string, logger: Logger): Promise<JobQueue> {
  const jobQueue = new PgBoss({ connectionString: databaseUrl, max: 2 });
  jobQueue.on("error", (error) => logger.error(error, "job queue failed"));
  return jobQueue.start();
}
