import { fontFamilies } from "@draftinee/design-tokens";
import { NativeTabs } from "expo-router/native-tabs";
import type { ReactNode } from "react";

import type { TabNavigatorProps } from "@/shared/services/services";
import { useColors } from "@/shared/theme/theme";
import { iconSymbols } from "@/shared/ui/icon-symbols";

export function NativeTabNavigator({ tabs }: TabNavigatorProps): ReactNode {
  const colors = useColors();
  return (
    <NativeTabs
      backgroundColor={colors.surface}
      badgeBackgroundColor={colors.action}
      badgeTextColor={colors.onAction}
      disableTransparentOnScrollEdge
      iconColor={{ default: colors.textSecondary, selected: colors.accent }}
      indicatorColor={colors.surfaceRaised}
      labelVisibilityMode="labeled"
      labelStyle={{
        default: { fontFamily: fontFamilies.body, color: colors.textSecondary },
        selected: { fontFamily: fontFamilies.bodyStrong, color: colors.accent },
      }}
      rippleColor={colors.surfaceRaised}
    >
      {tabs.map(({ name, label, icon, badgeCount }) => (
        // TabScreen applies the tab bar's inset itself, in the same way on both platforms.
        <NativeTabs.Trigger key={name} name={name} disableAutomaticContentInsets>
          <NativeTabs.Trigger.Label>{label}</NativeTabs.Trigger.Label>
          <NativeTabs.Trigger.Icon sf={iconSymbols[icon].sf} md={iconSymbols[icon].material} />
          {badgeCount ? (
            <NativeTabs.Trigger.Badge>{String(badgeCount)}</NativeTabs.Trigger.Badge>
          ) : null}
        </NativeTabs.Trigger>
      ))}
    </NativeTabs>
  );
}
