import type { ContentfulStatusCode } from "hono/utils/http-status";

/** A refusal. Users see its message unchanged. */
export abstract class RefusalError extends Error {
  abstract readonly status: ContentfulStatusCode;
}

export class BadRequestError extends RefusalError {
  readonly status = 400;
}

export class UnauthorizedError extends RefusalError {
  readonly status = 401;
}

export class ForbiddenError extends RefusalError {
  readonly status = 403;
}

export class NotFoundError extends RefusalError {
  readonly status = 404;
}

export class ConflictError extends RefusalError {
  readonly status = 409;
}

export class PayloadTooLargeError extends RefusalError {
  readonly status = 413;
}

export class TooManyRequestsError extends RefusalError {
  readonly status = 429;
}

export class ServiceUnavailableError extends RefusalError {
  readonly status = 503;
}
