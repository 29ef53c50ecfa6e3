import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

function watchAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
}

export function useIsForeground(): boolean {
  return useSyncExternalStore(watchAppState, () => AppState.currentState !== "background");
}
