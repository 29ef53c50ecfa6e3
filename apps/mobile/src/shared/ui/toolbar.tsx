import { gutter, space } from "@draftinee/design-tokens";
import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

/** Controls that stay above a scrolling list, such as segments or a search field. */
export function Toolbar({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.toolbar}>{children}</View>;
}

const styles = StyleSheet.create({
  toolbar: { gap: space[2], paddingBottom: space[2], paddingHorizontal: gutter },
});
