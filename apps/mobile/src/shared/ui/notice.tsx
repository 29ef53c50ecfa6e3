import { radius, space } from "@draftinee/design-tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useColors } from "@/shared/theme/theme";

import { Icon } from "./icon";
import type { IconName } from "./icon-symbols";
import { Text } from "./text";

type Props = { message: string; title?: string; icon?: IconName };

export function Notice({ message, title, icon = "warning" }: Props): ReactNode {
  const colors = useColors();
  return (
    <View
      accessible
      role="alert"
      style={[styles.notice, { backgroundColor: colors.surfaceRaised }]}
    >
      <Icon color="accent" name={icon} size={20} />
      <View style={styles.text}>
        {title ? <Text variant="bodyStrong">{title}</Text> : null}
        <Text variant={title ? "caption" : "body"}>{message}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: radius.input, flexDirection: "row", gap: space[3], padding: space[3] },
  text: { flex: 1, gap: 2 },
});
