import type { ReactNode } from "react";
import { Pressable, StyleSheet, type PressableProps, type ViewProps } from "react-native";

type Props = Omit<PressableProps, "style"> & Pick<ViewProps, "style">;

/** A button with any content, which dims while it is pressed. */
export function Touchable({ style, ...props }: Props): ReactNode {
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
});
