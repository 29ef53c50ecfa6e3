import { setupListeners } from "@reduxjs/toolkit/query";
import { useEffect } from "react";
import { AppState } from "react-native";
import { useSelector } from "react-redux";

import { baseApi } from "@/shared/api/base-api";
import { connectivityChanged } from "@/shared/api/connectivity-slice";
import { useRuntime, type Runtime } from "@/shared/runtime/runtime";
import { selectToken, tokenRefused } from "@/shared/session/session-slice";

import { useUserTopic } from "./use-topic";

function reconnectOnForeground({ socket }: Runtime): () => void {
  let wasInBackground = false;
  const subscription = AppState.addEventListener("change", (state) => {
    if (state === "inactive") return;
    if (state === "active" && wasInBackground) socket.reconnect();
    wasInBackground = state === "background";
  });
  return () => subscription.remove();
}

function reconnectOnNetworkChange({ services, socket, store }: Runtime): () => void {
  let wasConnected = true;
  return services.watchNetwork((isConnected) => {
    if (isConnected === wasConnected) return;
    wasConnected = isConnected;
    store.dispatch(connectivityChanged({ isOffline: !isConnected }));
    socket.reconnect();
  });
}

/** Keeps the socket open for the session, and refetches the visible queries after each connect. */
export function useSocketConnection(): void {
  const runtime = useRuntime();
  const { socket, store } = runtime;
  const token = useSelector(selectToken);

  useEffect(() => {
    if (!token) return undefined;
    return setupListeners(store.dispatch, (dispatch, { onOnline }) => {
      socket.start({
        token,
        onUnauthorized: () => dispatch(tokenRefused(token)),
        onReady: () => {
          dispatch(connectivityChanged({ isOffline: false }));
          dispatch(onOnline());
        },
      });
      return () => socket.stop();
    });
  }, [socket, store, token]);

  useEffect(() => reconnectOnForeground(runtime), [runtime]);
  useEffect(() => reconnectOnNetworkChange(runtime), [runtime]);

  useUserTopic({
    onEvent: (event) => {
      if (event.type === "invalidate") store.dispatch(baseApi.util.invalidateTags(event.cacheTags));
    },
  });
}
