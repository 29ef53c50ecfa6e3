import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useColors } from "@/shared/theme/theme";

import { ScreenHeader, type ScreenHeaderProps } from "./screen-header";

type Props = ScreenHeaderProps & {
  children: ReactNode;
  /** Drawn behind the header and the status bar. */
  backdrop?: ReactNode;
};

/** A stack screen. Its content stays inside the safe area and above the keyboard. */
export function Screen({ children, backdrop, ...header }: Props): ReactNode {
  const colors = useColors();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      {backdrop}
      <View style={[styles.fill, { paddingTop: top, paddingBottom: bottom }]}>
        <ScreenHeader {...header} />
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
