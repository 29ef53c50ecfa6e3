import { fontFamilies } from "@draftinee/design-tokens";
import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";

import type { TabNavigatorProps } from "@/shared/services/services";
import { useColors } from "@/shared/theme/theme";
import { Icon } from "@/shared/ui/icon";

export function BrowserTabNavigator({ tabs }: TabNavigatorProps): ReactNode {
  const colors = useColors();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarBadgeStyle: { backgroundColor: colors.action, fontFamily: fontFamilies.bodyStrong },
        tabBarLabelPosition: "below-icon",
        tabBarLabelStyle: { fontFamily: fontFamilies.body, fontSize: 11 },
        tabBarStyle: { height: 60 },
      }}
    >
      {tabs.map(({ name, label, icon, badgeCount }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title: label,
            tabBarBadge: badgeCount || undefined,
            tabBarIcon: ({ focused }) => (
              <Icon color={focused ? "accent" : "textSecondary"} name={icon} size={24} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
