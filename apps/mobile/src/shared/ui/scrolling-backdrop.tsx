import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

type Props = {
  /** The `scrollOffset` of the screen's `ScrollContent`. */
  scrollOffset: SharedValue<number>;
  heightBelowStatusBar: number;
  children: ReactNode;
};

/** A screen's `backdrop`. It scrolls away with the content, which would be hard to read over it. */
export function ScrollingBackdrop({
  scrollOffset,
  heightBelowStatusBar,
  children,
}: Props): ReactNode {
  const height = useSafeAreaInsets().top + heightBelowStatusBar;
  const scrollStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -Math.max(0, scrollOffset.get()) }],
  }));
  return (
    <Animated.View aria-hidden style={[styles.backdrop, { height }, scrollStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  backdrop: { left: 0, position: "absolute", right: 0, top: 0 },
});
