import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { G, Path, Svg } from "react-native-svg";

import { t } from "@/shared/i18n/translator";
import { useColors } from "@/shared/theme/theme";

/** Both paths are on a square canvas of this size. */
const CANVAS_SIZE = 24;
const STAR_PATH = "M12 2.5l2.9 6.2l6.6.8l-4.9 4.6l1.3 6.7L12 17.5l-5.9 3.3l1.3-6.7L2.5 9.5l6.6-.8z";
const HALF_STAR_PATH = "M12 2.5v15l-5.9 3.3l1.3-6.7L2.5 9.5l6.6-.8z";
const STAR_INDEXES = [0, 1, 2, 3, 4];

/** Shows a rating of 0 to 5 in half stars. `size` is the width of one star. */
export function StarRating({ rating, size = 16 }: { rating: number; size?: number }): ReactNode {
  const color = useColors().rating;
  return (
    <View accessible aria-label={t("star_rating", { rating })} role="img" style={styles.stars}>
      <Svg
        height={size}
        viewBox={`0 0 ${CANVAS_SIZE * STAR_INDEXES.length} ${CANVAS_SIZE}`}
        width={size * STAR_INDEXES.length}
      >
        {STAR_INDEXES.map((index) => (
          <G key={index} transform={`translate(${index * CANVAS_SIZE} 0)`}>
            <Path
              d={STAR_PATH}
              fill={rating >= index + 1 ? color : "none"}
              stroke={color}
              strokeLinejoin="round"
              strokeWidth={1.6}
            />
            {rating === index + 0.5 && <Path d={HALF_STAR_PATH} fill={color} />}
          </G>
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: "row" },
});
