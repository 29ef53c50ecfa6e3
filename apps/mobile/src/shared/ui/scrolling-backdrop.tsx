import { gutter, space } from "@draftinee/design-tokens";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  type SharedValue,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useRefreshControl } from "./use-refresh-control";

type Props = { scrollOffset: SharedValue<number>; children: ReactNode };

/** A screen's `backdrop`. It scrolls away with the content, which would be hard to read over it. */
export function ScrollingBackdrop({
  scrollOffset,
  heightBelowStatusBar,
  children,
}: Props & { heightBelowStatusBar: number }): ReactNode {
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

/** A `ScrollContent` that writes its position to the `scrollOffset` of a `ScrollingBackdrop`. */
export function BackdropScrollContent({
  scrollOffset,
  onRefresh,
  children,
}: Props & { onRefresh: () => unknown }): ReactNode {
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));
  return (
    <Animated.ScrollView
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      onScroll={handleScroll}
      refreshControl={useRefreshControl(onRefresh)}
    >
      {children}
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  backdrop: { left: 0, position: "absolute", right: 0, top: 0 },
  content: { gap: space[3], paddingBottom: space[6], paddingHorizontal: gutter },
});
