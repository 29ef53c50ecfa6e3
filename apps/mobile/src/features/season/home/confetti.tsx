import type { ColorName } from "@draftinee/design-tokens";
import { useEffect, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from "react-native-reanimated";

import { useColors } from "@/shared/theme/theme";

const PIECE_COUNT = 24;
const DURATION_MS = 2600;
const STAGGER_MS = 45;
const FALL_DISTANCE = 240;
const COLOR_NAMES: ColorName[] = ["accent", "rating", "success"];
/** Multiples of the golden ratio's fraction spread evenly over 0–1 without forming a pattern. */
const GOLDEN_FRACTION = 0.618;

function ConfettiPiece({ index }: { index: number }): ReactNode {
  const backgroundColor = useColors()[COLOR_NAMES[index % COLOR_NAMES.length] ?? "accent"];
  const offset = (index * GOLDEN_FRACTION) % 1;
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withDelay(index * STAGGER_MS, withTiming(1, { duration: DURATION_MS })));
  }, [index, progress]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.7, 1], [1, 1, 0]),
    transform: [
      { translateY: progress.get() * FALL_DISTANCE },
      { rotate: `${progress.get() * (offset - 0.5) * 1440}deg` },
    ],
  }));
  return (
    <Animated.View
      style={[styles.piece, { backgroundColor, left: `${offset * 100}%` }, animatedStyle]}
    />
  );
}

/** Falls once over its parent. With reduced motion, Reanimated skips to the invisible end. */
export function Confetti(): ReactNode {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.container]}>
      {Array.from({ length: PIECE_COUNT }, (_, index) => (
        <ConfettiPiece index={index} key={index} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: "hidden", pointerEvents: "none" },
  piece: { borderRadius: 1, height: 10, position: "absolute", top: -12, width: 5 },
});
