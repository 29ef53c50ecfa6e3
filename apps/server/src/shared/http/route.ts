import type { z } from "zod";

import type { ServerContext } from "../context";
import type { RateLimit } from "./rate-limit";

type RouteDefinition<Params, Query, Body, Result, Caller> = {
  /** Names the generated client's endpoint and hook. */
  operationId: string;
  method: "get" | "post" | "put" | "patch" | "delete";
  /** In Hono's syntax: `/leagues/:id`. */
  path: string;
  /** The app's cache tags that a GET provides, or that another method invalidates. */
  cacheTags?: string[];
  params?: z.ZodObject & z.ZodType<Params>;
  query?: z.ZodObject & z.ZodType<Query>;
  body?: z.ZodType<Body>;
  bodyFormat?: "json" | "multipart";
  bodyLimit?: { maxBytes: number; message: string };
  /** Filters the result of `handle`. Without it, a route responds 204 or returns a `Response`. */
  response?: z.ZodType<Result>;
  /** Replaces the default write limit. It counts per user, or per IP address on a public route. */
  rateLimit?: RateLimit;
  handle(
    context: ServerContext,
    request: { params: Params; query: Query; body: Body } & Caller,
  ): Promise<NoInfer<Result>>;
};

type SignedInCaller = { userId: string; sessionId: string };

/** `member` needs a session and a completed Profile setup; `session` needs only the session. */
type Access = "member" | "session" | "public";

export type Route = RouteDefinition<unknown, unknown, unknown, unknown, Partial<SignedInCaller>> & {
  access: Access;
};

export function defineRoute<Params, Query, Body, Result = void>(
  definition: RouteDefinition<Params, Query, Body, Result, SignedInCaller> & { access?: "session" },
): Route {
  return { access: "member", ...definition };
}

export function definePublicRoute<Params, Query, Body, Result = void>(
  definition: RouteDefinition<Params, Query, Body, Result, object>,
): Route {
  return { access: "public", ...definition };
}
