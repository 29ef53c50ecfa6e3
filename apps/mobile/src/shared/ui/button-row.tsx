import { space } from "@draftinee/design-tokens";
import { Children, type PropsWithChildren, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

/** Buttons that share one line, and wrap when their labels do not fit. */
export function ButtonRow({ children }: PropsWithChildren): ReactNode {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: space[2] },
  cell: { flexGrow: 1, maxWidth: "100%" },
});
