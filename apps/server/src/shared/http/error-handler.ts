import type { ErrorHandler } from "hono";
import pg from "pg";
import type { Logger } from "pino";

import { BadRequestError, NotFoundError, RefusalError } from "./errors";

/** SQLSTATE codes for a NUL character, and for a number, date or time zone offset out of range. */
const UNSTORABLE_VALUE_CODES = new Set(["22021", "22P05", "22003", "22008", "22009"]);
const FOREIGN_KEY_VIOLATION_CODE = "23503";

function convertToRefusal(error: Error): RefusalError | undefined {
  if (error instanceof RefusalError) return error;
  if (!(error instanceof pg.DatabaseError)) return undefined;
  if (UNSTORABLE_VALUE_CODES.has(error.code ?? "")) {
    return new BadRequestError("That has a character, number or date that we can't use");
  }
  if (error.code === FOREIGN_KEY_VIOLATION_CODE) return new NotFoundError("That no longer exists");
  return undefined;
}

export function createErrorHandler(logger: Logger): ErrorHandler {
  return (error, http) => {
    const refusal = convertToRefusal(error);
    if (refusal) return http.json({ error: refusal.message }, refusal.status);

    logger.error({ err: error, requestId: http.get("requestId") }, "request failed");
    return http.json({ error: "Something went wrong on our side. Try again." }, 500);
  };
}
