import { startServer, type RunningServer } from "@draftinee/server/server";
import type { Config } from "@draftinee/server/shared/config";
import type { MovieSources } from "@draftinee/server/shared/ports/movie-sources";
import { Hono } from "hono";
import { cors } from "hono/cors";

import { seedEmptyDatabase } from "./seed/seed";
import { createConsoleMailer } from "./stand-ins/console-mailer";
import { createFakePushSender } from "./stand-ins/fake-push-sender";
import { createFakeSocialSignIn } from "./stand-ins/fake-social-sign-in";

/** Starts the real server on the stand-ins, and seeds its database if that is empty. */
export async function startDevServer(
  config: Config,
  printLine: (line: string) => void,
  movieSources: MovieSources = {},
): Promise<RunningServer> {
  const socialSignIn = createFakeSocialSignIn(config.PUBLIC_URL);
  const mailer = createConsoleMailer(printLine);
  // The preview is served from another port, so it needs CORS. A phone does not.
  const devPages = new Hono()
    .use(cors())
    .get("/dev/mail", (http) => http.json(mailer.sentMail))
    .route("/", socialSignIn.pages);

  // The seed's hundred pushes would scroll the addresses off the terminal.
  let isSeeding = true;
  const pushSender = createFakePushSender((line) => {
    if (!isSeeding) printLine(line);
  });

  const server = await startServer({
    ...movieSources,
    config,
    mailer,
    socialSignIn,
    pushSender,
    extraFeatures: [{ createPages: () => devPages }],
  });
  await seedEmptyDatabase(server);
  isSeeding = false;
  return server;
}
