import type { SignInResult } from "@draftinee/contract/auth";

import { baseApi } from "@/shared/api/base-api";
import type { Runtime } from "@/shared/runtime/runtime";

import { selectUser, signedIn, userDataCleared } from "./session-slice";

/** Removes the token and all of the user's data from the phone. */
export async function clearSession({ services, store, persistor }: Runtime): Promise<void> {
  store.dispatch(userDataCleared());
  await Promise.all([persistor.flush(), services.tokenStore.deleteToken()]);
  store.dispatch(baseApi.util.resetApiState());
}

/** Keeps the persisted state only if it belongs to the user who signs in. */
export async function startSession(runtime: Runtime, result: SignInResult): Promise<void> {
  const { services, store } = runtime;
  if (selectUser(store.getState())?.id !== result.user.id) await clearSession(runtime);
  await services.tokenStore.writeToken(result.token);
  store.dispatch(signedIn(result));
}
