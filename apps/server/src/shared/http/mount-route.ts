import type { Context, Hono, MiddlewareHandler } from "hono";
import { bodyLimit } from "hono/body-limit";

import type { ServerContext } from "../context";
import { getClientAddress } from "./client-address";
import { BadRequestError, ForbiddenError, PayloadTooLargeError, UnauthorizedError } from "./errors";
import { consumeRateLimit } from "./rate-limit";
import type { Route } from "./route";
import type { FindSession, Session } from "./session";
import { parseInput } from "./validation";

export type HttpEnvironment = { Variables: { session?: Session } };
type Middleware = MiddlewareHandler<HttpEnvironment>;

const DEFAULT_BODY_LIMIT = { maxBytes: 256 * 1024, message: "That's too much to send at once" };

function requireAccess(context: ServerContext, route: Route, findSession: FindSession): Middleware {
  return async (http, next) => {
    if (route.access === "public") return next();

    const token = http.req.header("authorization")?.match(/^Bearer (.+)$/i)?.[1];
    const session = token ? await findSession(context.database, token) : undefined;
    if (!session) throw new UnauthorizedError("Sign in to continue");
    if (route.access === "member" && !session.hasProfile) {
      throw new ForbiddenError("Finish setting up your profile first");
    }
    http.set("session", session);
    return next();
  };
}

function limitRate({ config, database }: ServerContext, route: Route): Middleware {
  const writeLimit = { name: "write", maxCount: config.WRITE_LIMIT_PER_MINUTE, windowSec: 60 };
  const limit = route.rateLimit ?? (route.method === "get" ? undefined : writeLimit);
  return async (http, next) => {
    if (limit) {
      const subject =
        http.get("session")?.userId ?? getClientAddress(http, config.TRUSTED_PROXY_COUNT);
      await consumeRateLimit(database, limit, subject);
    }
    return next();
  };
}

function limitBodySize(route: Route): Middleware {
  if (!route.body) return (_http, next) => next();
  const { maxBytes, message } = route.bodyLimit ?? DEFAULT_BODY_LIMIT;
  const enforceLimit = bodyLimit({
    maxSize: maxBytes,
    onError: (http) => {
      // The rest of the body stays unread, so the connection cannot carry another request.
      http.header("connection", "close");
      throw new PayloadTooLargeError(message);
    },
  });
  // `bodyLimit` wraps the body in a web stream, which is slow. A declared length needs no count.
  return (http, next) =>
    Number(http.req.header("content-length")) <= maxBytes ? next() : enforceLimit(http, next);
}

async function readBody(http: Context, { bodyFormat = "json" }: Route): Promise<unknown> {
  try {
    if (bodyFormat === "json") return await http.req.json();
    return Object.fromEntries(await http.req.raw.formData());
  } catch {
    throw new BadRequestError(`The request body is not valid ${bodyFormat}`);
  }
}

/** Registers `route`: authenticate, apply the limits, validate, handle, filter the response. */
export function mountRoute(
  app: Hono<HttpEnvironment>,
  context: ServerContext,
  route: Route,
  findSession: FindSession,
): void {
  app.on(
    route.method,
    route.path,
    requireAccess(context, route, findSession),
    limitRate(context, route),
    limitBodySize(route),
    async (http) => {
      const result = await route.handle(context, {
        ...http.get("session"),
        params: route.params && parseInput(route.params, http.req.param()),
        query: route.query && parseInput(route.query, http.req.query()),
        body: route.body && parseInput(route.body, await readBody(http, route)),
      });
      if (result instanceof Response) return result;
      if (!route.response) return http.body(null, 204);
      // A phone's HTTP cache would keep the response on disk after sign-out.
      return http.json(route.response.parse(result), 200, { "cache-control": "no-store" });
    },
  );
}
