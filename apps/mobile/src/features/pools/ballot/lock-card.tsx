import type { Pool } from "@draftinee/contract/pools";
import { space } from "@draftinee/design-tokens";
import { useEffect, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useRemainingSec } from "@/shared/realtime/use-remaining-sec";
import { useRuntime } from "@/shared/runtime/runtime";
import { Card } from "@/shared/ui/card";
import { ProgressBar } from "@/shared/ui/progress-bar";
import { Text } from "@/shared/ui/text";

import { reloadPool } from "../pool-cache";
import { t } from "../translator";
import type { EditableBallot } from "./use-ballot";

const MIN_RELOAD_DELAY_MS = 500;
const RELOAD_JITTER_PER_PLAYER_MS = 30;
const COLORS_BY_SAVE_STATUS = {
  saved: "success",
  saving: "textSecondary",
  failed: "error",
} as const;

function formatCountdown(totalSec: number): string {
  const days = Math.floor(totalSec / 86_400);
  const hours = Math.floor(totalSec / 3600) % 24;
  const minutes = Math.floor(totalSec / 60) % 60;
  if (days > 0) return t("countdown_days", { days, hours, minutes });
  return [hours, minutes, totalSec % 60].map((part) => String(part).padStart(2, "0")).join(":");
}

/** Counts down to `lockAt`, then reloads the pool until the server reports it locked. */
function LockCountdown({ pool }: { pool: Pool }): ReactNode {
  const { store } = useRuntime();
  const remainingSec = useRemainingSec(pool.lockAt);
  const isDue = remainingSec === 0;
  const playerCount = pool.players.length;

  useEffect(() => {
    if (!isDue) return undefined;
    // The jitter keeps a large pool's players from loading every ballot at the same instant.
    const jitterMs = Math.random() * RELOAD_JITTER_PER_PLAYER_MS * playerCount;
    const timer = setInterval(() => reloadPool(store, pool.id), MIN_RELOAD_DELAY_MS + jitterMs);
    return () => clearInterval(timer);
  }, [isDue, playerCount, pool.id, store]);

  return (
    <Text maxFontSizeMultiplier={1.3} role="timer" variant="figureLarge">
      {isDue ? t("locking") : formatCountdown(remainingSec)}
    </Text>
  );
}

export function LockCard({ pool, ballot }: { pool: Pool; ballot: EditableBallot }): ReactNode {
  const pickCount = Object.keys(ballot.picks).length;
  const categoryCount = pool.categories.length;
  const progress = t("progress", { pickCount, categoryCount });
  return (
    <Card>
      <View style={styles.row}>
        <View>
          <Text color="accent" maxFontSizeMultiplier={1.3} variant="label">
            {t("locks_in")}
          </Text>
          <LockCountdown pool={pool} />
        </View>
        <View style={styles.status}>
          <Text align="right" maxFontSizeMultiplier={1.3} variant="captionStrong">
            {progress}
          </Text>
          <Text
            align="right"
            color={pickCount ? COLORS_BY_SAVE_STATUS[ballot.saveStatus] : "textSecondary"}
            maxFontSizeMultiplier={1.3}
            variant="caption"
          >
            {t(pickCount ? ballot.saveStatus : "save_hint")}
          </Text>
        </View>
      </View>
      <ProgressBar fraction={pickCount / categoryCount} label={progress} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "center", flexDirection: "row", gap: space[2] },
  status: { flex: 1 },
});
