import { space } from "@draftinee/design-tokens";
import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ButtonRow } from "./button-row";
import { Toolbar } from "./toolbar";

/** A row of buttons above the tab bar. Render it as a `TabScreen`'s last child. */
export function TabFooter({ children }: PropsWithChildren): ReactNode {
  return (
    <View style={styles.footer}>
      <Toolbar>
        <ButtonRow>{children}</ButtonRow>
      </Toolbar>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { marginTop: "auto", paddingBottom: space[1], paddingTop: space[2] },
});
