import { createSession } from "#features/auth/session-service";

import { createApiClient } from "../api-client";
import { createUser } from "./users";

/** Returns the API clients of two sessions of one new user. */
export async function createDevices(server) {
  const user = await createUser(server);
  return [user, createApiClient(server.url, await createSession(server.database, user.id))];
}
