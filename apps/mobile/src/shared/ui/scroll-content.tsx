import { gutter, space } from "@draftinee/design-tokens";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedScrollHandler, type SharedValue } from "react-native-reanimated";

import { useRefreshControl } from "./use-refresh-control";

type Props = {
  children: ReactNode;
  onRefresh?: () => unknown;
  /** Receives the scroll position, for a `ScrollingBackdrop`. */
  scrollOffset?: SharedValue<number>;
};

/** A screen's scrolling body, for content of bounded length. Long lists use `PagedList`. */
export function ScrollContent({ children, onRefresh, scrollOffset }: Props): ReactNode {
  const handleScroll = useAnimatedScrollHandler((event) =>
    scrollOffset?.set(event.contentOffset.y),
  );
  return (
    <Animated.ScrollView
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      onScroll={scrollOffset && handleScroll}
      refreshControl={useRefreshControl(onRefresh)}
    >
      {children}
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: space[3], paddingBottom: space[6], paddingHorizontal: gutter },
});
