import { useCallback, useSyncExternalStore } from "react";

/** Returns a value that depends on the time. The component re-renders only when it changes. */
export function usePolledValue<Value extends string | number | null>(
  getValue: () => Value,
  intervalMs = 5000,
): Value {
  const subscribeToTicks = useCallback(
    (onTick: () => void) => {
      const timer = setInterval(onTick, intervalMs);
      return () => clearInterval(timer);
    },
    [intervalMs],
  );
  return useSyncExternalStore(subscribeToTicks, getValue);
}
