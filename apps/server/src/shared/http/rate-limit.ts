import { createHash } from "node:crypto";

import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";

import type { Database } from "../database/connection";
import { TooManyRequestsError } from "./errors";

export type RateLimit = { name: string; maxCount: number; windowSec: number };

/** Counts one request for `subject`, such as a user id, and refuses it past the limit. */
export async function consumeRateLimit(
  database: Database,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const limiter = new RateLimiterPostgres({
    storeClient: database,
    storeType: "pool",
    tableName: "rate_limits",
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxCount,
    duration: limit.windowSec,
  });
  try {
    // Hashed, so that the table holds no email or IP address.
    await limiter.consume(createHash("sha256").update(subject).digest("base64url"));
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    const minutes = Math.ceil(rejection.msBeforeNext / 60_000);
    const delay = minutes > 1 ? `${minutes} minutes` : "a minute";
    throw new TooManyRequestsError(`Too many tries. Try again in ${delay}.`);
  }
}
