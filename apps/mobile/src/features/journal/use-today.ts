import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

import { formatIsoDate } from "@/shared/i18n/format";

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
}

/** Returns today's YYYY-MM-DD date for a screen that can stay mounted for days. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToAppState, () => formatIsoDate(new Date()));
}
