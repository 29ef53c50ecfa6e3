import { createContext, use } from "react";
import type { Persistor } from "redux-persist";

import type { SocketClient } from "@/shared/realtime/socket-client";
import type { Services } from "@/shared/services/services";

import type { Feature } from "./feature";
import type { AppStore } from "./store";

/** The objects that live as long as the app's process. */
export type Runtime = {
  services: Services;
  features: Feature[];
  store: AppStore;
  persistor: Persistor;
  socket: SocketClient;
  /** Resolves when the stored state and the token are loaded. */
  restoration: Promise<void>;
};

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error("useRuntime was called outside RuntimeContext");
  return runtime;
}

export function useServices(): Services {
  return useRuntime().services;
}

export function useAppDispatch(): AppStore["dispatch"] {
  return useRuntime().store.dispatch;
}
