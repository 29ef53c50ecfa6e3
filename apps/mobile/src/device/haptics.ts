import * as Haptics from "expo-haptics";

import type { HapticKind } from "@/shared/services/services";

const playersByKind: Record<HapticKind, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

export function playHaptic(kind: HapticKind): void {
  void playersByKind[kind]();
}
