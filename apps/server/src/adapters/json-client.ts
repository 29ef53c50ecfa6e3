import { setTimeout as sleep } from "node:timers/promises";

import PQueue from "p-queue";
import pRetry, { AbortError } from "p-retry";

const REQUEST_TIMEOUT_MS = 10_000;
const RETRY_OPTIONS = { retries: 3, minTimeout: 250 };
const MAX_RETRY_AFTER_SEC = 30;

/** Resolves with the parsed body, or with undefined for a 404. */
type FetchJson = (
  url: string,
  options?: RequestInit & { signal?: AbortSignal },
) => Promise<unknown>;

class RetriableStatusError extends Error {
  constructor(
    message: string,
    readonly retryAfterSec: number,
  ) {
    super(message);
  }
}

async function sendRequest(url: string, options: RequestInit): Promise<unknown> {
  const response = await fetch(url, options);
  if (response.ok) return response.json();

  await response.body?.cancel();
  if (response.status === 404) return undefined;
  // Without the query string, which can hold a user's search.
  const message = `${new URL(url).pathname} returned status ${response.status}`;
  if (response.status !== 429 && response.status < 500) throw new AbortError(message);
  throw new RetriableStatusError(message, Number(response.headers.get("retry-after")) || 0);
}

/**
 * Returns a client that starts at most `requestsPerSecond` requests a second, those with a `signal`
 * first, and retries a network failure, a timeout, a 429 or a 5xx with exponential backoff.
 */
export function createJsonClient(requestsPerSecond: number): FetchJson {
  const queue = new PQueue({
    intervalCap: requestsPerSecond,
    interval: 1000,
    strict: true,
    timeout: REQUEST_TIMEOUT_MS,
  });

  return (url, { signal, ...options } = {}) => {
    const enqueueRequest = (): Promise<unknown> =>
      queue.add((task) => sendRequest(url, { ...options, signal: task.signal }), {
        signal,
        priority: signal ? 1 : 0,
      });
    return pRetry(enqueueRequest, {
      ...RETRY_OPTIONS,
      signal,
      async onFailedAttempt({ error, retriesLeft }) {
        if (!(error instanceof RetriableStatusError) || retriesLeft === 0) return;
        await sleep(1000 * Math.min(error.retryAfterSec, MAX_RETRY_AFTER_SEC), null, { signal });
      },
    });
  };
}
