import { radius } from "@draftinee/design-tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useColors } from "@/shared/theme/theme";

import { Icon } from "./icon";
import type { IconName } from "./icon-symbols";

/** Takes the position of a user's avatar in a row that is not about one person. */
export function IconAvatar({ icon, size = 40 }: { icon: IconName; size?: number }): ReactNode {
  const backgroundColor = useColors().surfaceRaised;
  return (
    <View style={[styles.circle, { backgroundColor, height: size, width: size }]}>
      <Icon color="accent" name={icon} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: "center", borderRadius: radius.pill, justifyContent: "center" },
});
