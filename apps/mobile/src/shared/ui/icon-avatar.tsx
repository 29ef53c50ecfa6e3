import { radius, type ColorName } from "@draftinee/design-tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useColors } from "@/shared/theme/theme";

import { Icon } from "./icon";
import type { IconName } from "./icon-symbols";

type Props = { icon: IconName; color?: ColorName; size?: number };

/** Takes the position of a user's avatar in a row that is not about one person. */
export function IconAvatar({ icon, color = "accent", size = 40 }: Props): ReactNode {
  const backgroundColor = useColors().surfaceRaised;
  return (
    <View style={[styles.circle, { backgroundColor, height: size, width: size }]}>
      <Icon color={color} name={icon} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: "center", borderRadius: radius.pill, justifyContent: "center" },
});
