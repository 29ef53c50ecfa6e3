import { Hono, type MiddlewareHandler } from "hono";
import { requestId } from "hono/request-id";
import { matchedRoutes } from "hono/route";
import type { Logger } from "pino";

import type { ServerContext } from "../context";
import type { Feature } from "../feature";
import { createErrorHandler } from "./error-handler";
import { mountRoute, type HttpEnvironment } from "./mount-route";
import type { FindSession } from "./session";

/** Logs the route pattern and never the URL, which can hold a search, an invite code or a slug. */
function logRequests(logger: Logger): MiddlewareHandler<HttpEnvironment> {
  return async (http, next) => {
    const startTime = performance.now();
    await next();
    logger.info({
      requestId: http.get("requestId"),
      method: http.req.method,
      // Middleware is registered for the method "ALL".
      route: matchedRoutes(http).find(({ method }) => method !== "ALL")?.path,
      status: http.res.status,
      userId: http.get("session")?.userId,
      durationMs: Math.round(performance.now() - startTime),
    });
  };
}

export function createHttpApp(
  context: ServerContext,
  features: Feature[],
  findSession: FindSession,
): Hono<HttpEnvironment> {
  const app = new Hono<HttpEnvironment>();
  app.use(requestId(), logRequests(context.logger));
  app.onError(createErrorHandler(context.logger));
  app.notFound((http) => http.json({ error: "Not found" }, 404));

  for (const { routes = [], createPages } of features) {
    for (const route of routes) mountRoute(app, context, route, findSession);
    if (createPages) app.route("/", createPages(context));
  }
  return app;
}
