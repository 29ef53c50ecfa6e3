import { pino, type Logger } from "pino";

import type { Config } from "./config";
import { connectDatabase, type Database } from "./database/connection";
import { migrateDatabase } from "./database/migrations";
import { startJobQueue, type JobQueue } from "./jobs/job-queue";
import type { SocialSignIn } from "./ports/identity-provider";
import type { Mailer } from "./ports/mailer";
import type { MovieSources } from "./ports/movie-sources";
import type { PushSender } from "./ports/push-sender";

/** The outside services. An entry point constructs them. */
export type Adapters = MovieSources & {
  mailer: Mailer;
  pushSender?: PushSender;
  socialSignIn?: SocialSignIn;
};

export type ServerContext = Adapters & {
  config: Config;
  database: Database;
  jobQueue: JobQueue;
  logger: Logger;
};

/** Connects to PostgreSQL and applies pending migrations. */
export async function openContext(config: Config, adapters: Adapters): Promise<ServerContext> {
  // The redacted fields of pg and nodemailer errors can quote users' text, addresses or credentials.
  const logger = pino({
    level: config.LOG_LEVEL,
    redact: ["err.detail", "err.where", "err.client", "err.rejected", "err.rejectedErrors"],
  });
  const database = await connectDatabase(config.DATABASE_URL, config.DATABASE_POOL_SIZE);
  database.on("error", (error) => logger.warn(error, "idle database connection failed"));
  await migrateDatabase(config.DATABASE_URL);
  const jobQueue = await startJobQueue(config.DATABASE_URL, logger);
  return { ...adapters, config, database, jobQueue, logger };
}

export async function closeContext({ database, jobQueue }: ServerContext): Promise<void> {
  await jobQueue.stop({ timeout: 10_000 });
  await database.end();
}
