import type { ServerContext } from "@draftinee/server/shared/context";
import type { ApiClient } from "@draftinee/server/test/api-client";

import type { TestHandle } from "./test-logins";

export type SeedMember = {
  id: string;
  /** Calls the API as this member, and throws on a refusal. */
  sendRequest: <Body>(method: keyof ApiClient, path: string, body?: unknown) => Promise<Body>;
};

/** Seed steps write through the API, and use SQL only to date records in the past. */
export type SeedContext = {
  context: ServerContext;
  members: Record<TestHandle, SeedMember>;
  getMovieId: (title: string) => string;
};
