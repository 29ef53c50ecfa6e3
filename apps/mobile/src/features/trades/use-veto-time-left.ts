import type { Trade } from "@draftinee/contract/trades";

import { usePolledValue } from "@/shared/hooks/use-polled-value";
import { useRuntime } from "@/shared/runtime/runtime";

import { t } from "./translator";

/** Returns "23h 5m left to veto", or undefined outside the veto period. */
export function useVetoTimeLeft({ vetoDeadlineAt }: Trade): string | undefined {
  const { serverClock } = useRuntime().socket;
  const minutesLeft = usePolledValue(() =>
    vetoDeadlineAt ? Math.ceil((Date.parse(vetoDeadlineAt) - serverClock.getTime()) / 60_000) : 0,
  );
  if (minutesLeft <= 0) return undefined;
  return t("veto_time_left", { hours: Math.floor(minutesLeft / 60), minutes: minutesLeft % 60 });
}
