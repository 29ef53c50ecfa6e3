import { space } from "@draftinee/design-tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/shared/ui/icon";
import { Text } from "@/shared/ui/text";

import { t } from "../translator";

/** The end of a row that adds a movie when it is pressed. */
export function AddedMark({ isAdded }: { isAdded: boolean }): ReactNode {
  const color = isAdded ? "success" : "accent";
  return (
    <View style={styles.mark}>
      <Icon color={color} name={isAdded ? "check" : "add"} size={18} />
      <Text color={color} maxFontSizeMultiplier={1.3} variant="captionStrong">
        {t(isAdded ? "added" : "add")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { alignItems: "center", flexDirection: "row", gap: space[1] },
});
