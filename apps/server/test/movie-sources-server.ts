import { beforeAll, beforeEach } from "vitest";

import { setUpFakeMovieSources } from "./fake-movie-sources";
import { setUpTestServer } from "./test-server";

/** A server on the fake sources. Its scheduled syncs are stopped, so that tests run them. */
export function setUpServerWithMovieSources() {
  const sources = setUpFakeMovieSources();
  const server = setUpTestServer(() => sources.createAdapters());
  beforeAll(async () => {
    await server.context.jobQueue.offWork("sync-release-years");
    await server.context.jobQueue.offWork("sync-movies");
  });
  beforeEach(async () => {
    await server.database.query("delete from remote_lookups; delete from release_years");
  });
  return { sources, server };
}
