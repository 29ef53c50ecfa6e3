import { space } from "@draftinee/design-tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "./text";

type Props = {
  title: string;
  children?: ReactNode;
  /** The space between children. */
  gap?: number;
};

export function Section({ title, children, gap }: Props): ReactNode {
  return (
    <View style={styles.section}>
      <Text color="textSecondary" role="heading" variant="label">
        {title}
      </Text>
      <View style={{ gap }}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space[1], paddingTop: space[2] },
});
