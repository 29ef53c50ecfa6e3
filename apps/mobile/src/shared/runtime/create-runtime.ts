import { persistStore, type Persistor } from "redux-persist";

import { SocketClient } from "@/shared/realtime/socket-client";
import type { Services } from "@/shared/services/services";
import { tokenRestored } from "@/shared/session/session-slice";

import type { Feature } from "./feature";
import type { Runtime } from "./runtime";
import { createStore } from "./store";

function waitForRehydration(persistor: Persistor): Promise<void> {
  return new Promise((resolve) => {
    persistor.subscribe(() => persistor.getState().bootstrapped && resolve());
  });
}

export function createRuntime(services: Services, features: Feature[]): Runtime {
  const store = createStore(services, features);
  const persistor = persistStore(store);
  const socket = new SocketClient(() =>
    services.openSocket(`${services.apiUrl.replace(/^http/, "ws")}/ws`),
  );

  async function restoreSession(): Promise<void> {
    // An unreadable keychain entry, as after a restore to a new phone, leads to Sign-in.
    const tokenRead = services.tokenStore.readToken().catch(() => null);
    await waitForRehydration(persistor);
    store.dispatch(tokenRestored(await tokenRead));
  }

  return { services, features, store, persistor, socket, restoration: restoreSession() };
}
