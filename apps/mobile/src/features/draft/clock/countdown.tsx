import type { DraftClock } from "@draftinee/contract/draft";
import type { ReactNode } from "react";

import { useRemainingSec } from "@/shared/realtime/use-remaining-sec";
import { ProgressBar } from "@/shared/ui/progress-bar";
import { Text } from "@/shared/ui/text";

import { t } from "../translator";

const URGENT_SEC = 10;

type Props = { clock: DraftClock; isLive: boolean; variant: "figureHero" | "figureLarge" };

export function Countdown({ clock, isLive, variant }: Props): ReactNode {
  const remainingSec = useRemainingSec(clock.deadlineAt, clock.pausedRemainingMs ?? 0);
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
  const remainingSec = useRemainingSec(clock.deadlineAt, clock.pausedRemainingMs ?? 0);
  return <ProgressBar fraction={remainingSec / pickTimerSec} label={t("time_left")} />;
}
