import { randomBytes } from "node:crypto";

import { createSession } from "#features/auth/session-service";
import { updateUser, upsertUserByEmail } from "#features/users/users-queries";

import { createApiClient } from "../api-client";

const DISPLAY_NAMES = ["Ada", "Bruno", "Carmen", "Dmitri", "Esme", "Felix", "Greta", "Hugo"];
let userCount = 0;

/** Creates a signed-in member. The result is also an API client: `user.get("/me")`. */
export async function createUser(server, profile = {}) {
  const handle = profile.handle ?? `user_${randomBytes(5).toString("hex")}`;
  const displayName = DISPLAY_NAMES[userCount++ % DISPLAY_NAMES.length];
  const { id } = await upsertUserByEmail(server.database, `${handle}@example.test`);
  const user = await updateUser(server.database, id, { handle, displayName, ...profile });
  const token = await createSession(server.database, id);
  return { ...user, token, ...createApiClient(server.url, token) };
}

export function createUsers(server, count) {
  return Promise.all(Array.from({ length: count }, () => createUser(server)));
}
