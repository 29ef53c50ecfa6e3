import { beforeEach } from "vitest";

import { setUpFakeMovieSources } from "./fake-movie-sources";
import { setUpTestServer } from "./test-server";

/** A server whose real movie source adapters call the fake sources. */
export function setUpServerWithMovieSources() {
  const sources = setUpFakeMovieSources();
  const server = setUpTestServer(() => sources.createAdapters());

  beforeEach(async () => {
    await server.database.query("delete from remote_lookups; delete from release_years");
  });
  return { sources, server };
}
