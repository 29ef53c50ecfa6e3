import type { DraftClock } from "@draftinee/contract/draft";
import { useSyncExternalStore, type ReactNode } from "react";

import { useRuntime } from "@/shared/runtime/runtime";
import { ProgressBar } from "@/shared/ui/progress-bar";
import { Text } from "@/shared/ui/text";

import { t } from "./translator";

const TICK_INTERVAL_MS = 200;
const URGENT_SEC = 10;

/** Only the components that call this hook re-render, and only when the second changes. */
function useRemainingSec({ deadlineAt, pausedRemainingMs }: DraftClock): number {
  const { serverClock } = useRuntime().socket;
  return useSyncExternalStore(subscribeToTicks, () => {
    const remainingMs = deadlineAt
      ? Date.parse(deadlineAt) - serverClock.getTime()
      : pausedRemainingMs;
    return Math.max(0, Math.ceil((remainingMs ?? 0) / 1000));
  });
}

function subscribeToTicks(onTick: () => void): () => void {
  const timer = setInterval(onTick, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}

type Props = { clock: DraftClock; isLive: boolean; variant: "figureHero" | "figureLarge" };

export function Countdown({ clock, isLive, variant }: Props): ReactNode {
  const remainingSec = useRemainingSec(clock);
  if (!isLive || !clock.deadlineAt) {
    return (
      <Text aria-live="polite" color="rating" variant="label">
        {t(isLive ? "paused" : "reconnecting")}
      </Text>
    );
  }
  return (
    <Text
      color={remainingSec <= URGENT_SEC ? "error" : "textPrimary"}
      maxFontSizeMultiplier={1.3}
      role="timer"
      variant={variant}
    >
      {`${Math.floor(remainingSec / 60)}:${String(remainingSec % 60).padStart(2, "0")}`}
    </Text>
  );
}

export function CountdownBar({
  clock,
  pickTimerSec,
}: {
  clock: DraftClock;
  pickTimerSec: number;
}): ReactNode {
  return <ProgressBar fraction={useRemainingSec(clock) / pickTimerSec} label={t("time_left")} />;
}
