import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";

import { getRequestListener } from "@hono/node-server";

import { findSession } from "#features/auth/session-service";
import type { Config } from "#shared/config";
import { closeContext, openContext, type Adapters, type ServerContext } from "#shared/context";
import type { Feature, StopFunction } from "#shared/feature";
import { createHttpApp } from "#shared/http/http-app";
import { createQueues, startWorkers } from "#shared/jobs/job";
import { startSocketServer } from "#shared/realtime/socket-server";

import { features as productFeatures } from "./features";

const SHUTDOWN_GRACE_MS = 10_000;

export type ServerOptions = Adapters & {
  config: Config;
  /** Features of the entry point's own, mounted before the product's. */
  extraFeatures?: Feature[];
};

export type RunningServer = { port: number; context: ServerContext; stop: StopFunction };

/** The composition root: starts HTTP, the socket server, the job workers and the loops. */
export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { config, extraFeatures = [], ...adapters } = options;
  const features = [...extraFeatures, ...productFeatures];
  const context = await openContext(config, adapters);

  const jobs = features.flatMap((feature) => feature.jobs ?? []);
  await createQueues(context.jobQueue, jobs);
  await startWorkers(context, jobs);
  const stopLoops = features.flatMap((feature) => feature.startLoop?.(context) ?? []);

  const handleRequest = getRequestListener(createHttpApp(context, features, findSession).fetch);
  const httpServer = createServer((request, response) => void handleRequest(request, response));
  const stopSocketServer = await startSocketServer(httpServer, context, features, findSession);
  await once(httpServer.listen(config.PORT), "listening");

  /** Lets requests in progress finish, then closes the database. */
  async function stopServer(): Promise<void> {
    const httpClosed = once(httpServer.close(), "close");
    const graceTimer = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_GRACE_MS);
    await Promise.all([httpClosed, stopSocketServer(), ...stopLoops.map((stopLoop) => stopLoop())]);
    clearTimeout(graceTimer);
    await closeContext(context);
  }

  return { port: (httpServer.address() as AddressInfo).port, context, stop: stopServer };
}

/** Stops `server` gracefully on SIGINT or SIGTERM. */
export function stopOnSignal(server: RunningServer): void {
  const firstSignal = Promise.race([once(process, "SIGINT"), once(process, "SIGTERM")]);
  void firstSignal.then(server.stop).then(() => process.exit(0));
}
