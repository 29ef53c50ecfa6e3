import { fontFamilies, radius, themeColors } from "@draftinee/design-tokens";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, Text, View } from "react-native";

import { getArtwork, getInitial } from "./artwork";
import { RemoteImage } from "./remote-image";

export const POSTER_HEIGHT_RATIO = 1.5;
const MIN_WIDTH_FOR_TITLE = 60;
/** A generous width for a capital of the heading font, as a fraction of the font size. */
const GLYPH_WIDTH_RATIO = 0.5;

type Props = {
  id: string;
  title: string;
  imageUrl: string | null;
  width: number;
  children?: ReactNode;
};

/** Returns a font size at which the longest word of `title` fits on one line. */
function getTitleFontSize(title: string, textWidth: number): number {
  const longestWordLength = Math.max(...title.split(/[\s-]/).map((word) => word.length));
  return Math.max(
    9,
    Math.min(textWidth * 0.21, textWidth / (longestWordLength * GLYPH_WIDTH_RATIO)),
  );
}

/** A 2:3 image over a drawn fallback. It is decorative: its container supplies the label. */
export function Poster({ id, title, imageUrl, width, children }: Props): ReactNode {
  const { gradient, circleLeftPercent, circleTopPercent } = getArtwork(id);
  const hasTitle = width >= MIN_WIDTH_FOR_TITLE;
  const margin = Math.round(width * 0.08);
  const fontSize = hasTitle ? getTitleFontSize(title, width - 2 * margin) : width * 0.5;
  return (
    <View aria-hidden style={[styles.poster, { width, height: width * POSTER_HEIGHT_RATIO }]}>
      <LinearGradient
        colors={gradient}
        end={{ x: 0.7, y: 1 }}
        start={{ x: 0.3, y: 0 }}
        style={StyleSheet.absoluteFill}
      />
      <View
        style={[styles.circle, { left: `${circleLeftPercent}%`, top: `${circleTopPercent}%` }]}
      />
      <Text
        allowFontScaling={false}
        numberOfLines={4}
        style={[styles.title, { fontSize, lineHeight: fontSize * 1.1, margin }]}
      >
        {hasTitle ? title : getInitial(title)}
      </Text>
      <RemoteImage url={imageUrl} />
      <View style={styles.border} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  poster: { borderRadius: radius.poster, justifyContent: "flex-end", overflow: "hidden" },
  circle: {
    aspectRatio: 1,
    backgroundColor: "rgba(255, 255, 255, 0.14)",
    borderRadius: radius.pill,
    position: "absolute",
    width: "80%",
  },
  title: {
    color: themeColors.dark.textPrimary,
    fontFamily: fontFamilies.headingBold,
    textTransform: "uppercase",
  },
  border: {
    borderColor: "rgba(255, 255, 255, 0.12)",
    borderRadius: radius.poster,
    borderWidth: 1,
    inset: 0,
    position: "absolute",
  },
});
