import type { ReactElement } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";

import { useAction } from "@/shared/hooks/use-action";
import { useColors } from "@/shared/theme/theme";

/** The spinner shows only for a pull, and never for a background refetch. */
export function useRefreshControl(
  onRefresh: (() => unknown) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const colors = useColors();
  const [runRefresh, isRefreshing] = useAction(() => onRefresh?.());
  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      colors={[colors.accent]}
      onRefresh={runRefresh}
      progressBackgroundColor={colors.surfaceRaised}
      refreshing={isRefreshing}
      tintColor={colors.accent}
    />
  );
}
