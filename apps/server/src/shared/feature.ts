import type { Hono } from "hono";

import type { ServerContext } from "./context";
import type { Queryable, Transaction } from "./database/connection";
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

/** A kind of user content that members can report and an operator can remove. */
export type ReportableContent = {
  targetType: string;
  /** Returns undefined when the content does not exist or `reporterId` may not see it. */
  find(
    database: Queryable,
    id: string,
    reporterId: string,
  ): Promise<{ authorId: string; text: string } | undefined>;
  remove(transaction: Transaction, id: string): Promise<void>;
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
  reportableContent?: ReportableContent[];
  /** Returns the user's own records, by the name of the export's JSON file. */
  exportUserData?: (database: Queryable, userId: string) => Promise<Record<string, unknown>>;
  /** The feature's part of an account deletion. Later features run first. */
  deleteUserData?: (
    transaction: Transaction,
    userId: string,
    context: ServerContext,
  ) => Promise<void>;
  /** Starts a loop that runs in every server process. */
  startLoop?: (context: ServerContext) => StopFunction;
};
