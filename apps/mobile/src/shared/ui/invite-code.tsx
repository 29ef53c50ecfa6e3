import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Text } from "./text";

export function InviteCode({ code, align }: { code: string; align?: "center" }): ReactNode {
  return (
    <Text
      align={align}
      maxFontSizeMultiplier={1.2}
      selectable
      style={styles.code}
      testID="invite-code"
      variant="figureHero"
    >
      {code}
    </Text>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 4 },
});
