import type { Hono } from "hono";

import type { ServerContext } from "./context";
import type { Route } from "./http/route";
import type { Job } from "./jobs/job";
import type { EventLoader, TopicRule } from "./realtime/topics";

export type AdminCommand = {
  name: string;
  parameterNames: string[];
  description: string;
  /** Returns the text to print. */
  run(context: ServerContext, ...parameters: string[]): Promise<string>;
};

export type StopFunction = () => Promise<void>;

/** What a feature contributes to the server. `features.ts` lists every feature. */
export type Feature = {
  routes?: Route[];
  /** Returns the routes that do not answer in JSON: HTML pages, images and redirects. */
  createPages?: (context: ServerContext) => Hono;
  topics?: TopicRule[];
  eventLoaders?: EventLoader[];
  jobs?: Job[];
  commands?: AdminCommand[];
  /** Starts a loop that runs in every server process. */
  startLoop?: (context: ServerContext) => StopFunction;
};
