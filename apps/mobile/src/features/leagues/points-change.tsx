import type { TextVariant } from "@draftinee/design-tokens";
import type { ReactNode } from "react";

import { formatScore } from "@/shared/i18n/format";
import { Text } from "@/shared/ui/text";

import { t } from "./translator";

const COLORS_BY_DIRECTION = { up: "success", down: "error", none: "textSecondary" } as const;

function getDirection(change: number): keyof typeof COLORS_BY_DIRECTION {
  if (change === 0) return "none";
  return change > 0 ? "up" : "down";
}

type Props = {
  change: number;
  variant?: TextVariant;
  /** Puts the change into a phrase, such as "▲ 2.4 today". */
  formatPhrase?: (change: string) => string;
};

export function PointsChange({
  change,
  variant = "figureSmall",
  formatPhrase = String,
}: Props): ReactNode {
  const direction = getDirection(change);
  const points = formatScore(Math.abs(change));
  return (
    <Text
      accessibilityLabel={formatPhrase(t(`change_${direction}_label`, { points }))}
      color={COLORS_BY_DIRECTION[direction]}
      variant={variant}
    >
      {formatPhrase(t(`change_${direction}`, { points }))}
    </Text>
  );
}
