import { createSession } from "@draftinee/server/features/auth/session-service";
import { updateUser, upsertUserByEmail } from "@draftinee/server/features/users/users-queries";
import type { RunningServer } from "@draftinee/server/server";
import { createApiClient, type ApiClient } from "@draftinee/server/test/api-client";

import type { SeedContext, SeedMember } from "./seed-context";
import {
  DISPLAY_NAMES_BY_HANDLE,
  getTestEmail,
  TEST_HANDLES,
  type TestHandle,
} from "./test-logins";

async function seedMember(
  { context, port }: RunningServer,
  handle: TestHandle,
): Promise<SeedMember> {
  const { database } = context;
  const { id } = await upsertUserByEmail(database, getTestEmail(handle));
  await updateUser(database, id, { handle, displayName: DISPLAY_NAMES_BY_HANDLE[handle] });
  const client = createApiClient(`http://127.0.0.1:${port}`, await createSession(database, id));

  async function sendRequest<Body>(
    method: keyof ApiClient,
    path: string,
    body?: unknown,
  ): Promise<Body> {
    const response = await client[method]<Body>(path, body);
    if (response.status >= 400) {
      throw new Error(`${method} ${path} as ${handle} returned ${JSON.stringify(response)}`);
    }
    return response.body;
  }
  return { id, sendRequest };
}

export async function seedMembers(server: RunningServer): Promise<SeedContext["members"]> {
  const entries = TEST_HANDLES.map(async (handle) => [handle, await seedMember(server, handle)]);
  return Object.fromEntries(await Promise.all(entries));
}
