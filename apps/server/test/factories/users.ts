import { randomBytes } from "node:crypto";

import { createSession } from "#features/auth/session-service";
import { updateUser, upsertUserByEmail } from "#features/users/users-queries";

import { createApiClient } from "../api-client";

const DISPLAY_NAMES = ["Ada", "Bruno", "Carmen", "Dmitri", "Esme", "Felix", "Greta", "Hugo"];
let userCount = 0;

/** Returns `user` with a new session. The result is also an API client: `user.get("/me")`. */
export async function signInUser(server, user) {
  const token = await createSession(server.database, user.id);
  return { ...user, token, ...createApiClient(server.url, token) };
}

/** Creates a signed-in member. */
export async function createUser(server, profile = {}) {
  const handle = profile.handle ?? `user_${randomBytes(5).toString("hex")}`;
  const displayName = DISPLAY_NAMES[userCount++ % DISPLAY_NAMES.length];
  const { id } = await upsertUserByEmail(server.database, `${handle}@example.test`);
  const user = await updateUser(server.database, id, { handle, displayName, ...profile });
  return signInUser(server, user);
}

export function createUsers(server, count) {
  return Promise.all(Array.from({ length: count }, () => createUser(server)));
}

/** Returns two sessions of one new user. */
export async function createDevices(server) {
  const user = await createUser(server);
  return [user, await signInUser(server, user)];
}

/** Unlike the suspend-user command, keeps the user's sessions. */
export async function markSuspended(server, user) {
  await server.database.query("update users set suspended_at = now() where id = $1", [user.id]);
}
