import { api } from "@/shared/api/generated-api";
import type { Runtime } from "@/shared/runtime/runtime";
import { clearSession } from "@/shared/session/session";

/** Clears the phone even when the server cannot be reached to revoke the token. */
export async function signOut(runtime: Runtime): Promise<void> {
  await runtime.store.dispatch(api.endpoints.signOut.initiate());
  await clearSession(runtime);
}

/** Rejects, and stays signed in, when the server has not revoked the sessions. */
export async function signOutEverywhere(runtime: Runtime): Promise<void> {
  await runtime.store.dispatch(api.endpoints.signOutEverywhere.initiate()).unwrap();
  await clearSession(runtime);
}
