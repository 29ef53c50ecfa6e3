import { usePolledValue } from "@/shared/hooks/use-polled-value";
import { useRuntime } from "@/shared/runtime/runtime";

const TICK_INTERVAL_MS = 200;

/**
 * Returns the seconds until `deadlineAt` on the server's clock, or `pausedRemainingMs` in seconds
 * when there is no deadline. The calling component re-renders only when the second changes.
 */
export function useRemainingSec(deadlineAt: string | null, pausedRemainingMs = 0): number {
  const { serverClock } = useRuntime().socket;
  return usePolledValue(() => {
    const remainingMs = deadlineAt
      ? Date.parse(deadlineAt) - serverClock.getTime()
      : pausedRemainingMs;
    return Math.max(0, Math.ceil(remainingMs / 1000));
  }, TICK_INTERVAL_MS);
}
