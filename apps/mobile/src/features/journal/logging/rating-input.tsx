import { RATING_RANGE } from "@draftinee/domain/journal";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from "react-native-gesture-handler";

import { useServices } from "@/shared/runtime/runtime";
import { IconButton } from "@/shared/ui/icon-button";
import { StarRating } from "@/shared/ui/star-rating";

import { t } from "../translator";

const STAR_SIZE = 46;
const { min, max, step } = RATING_RANGE;

/** A `value` of 0 is no rating. */
type Props = { value: number; onChange: (rating: number) => void };

function getRatingAt(x: number): number {
  return Math.min(max, Math.max(min, Math.ceil(x / STAR_SIZE / step) * step));
}

/** Sets half stars by a tap, a drag or a screen reader's adjust actions. */
export function RatingInput({ value, onChange }: Props): ReactNode {
  const { playHaptic } = useServices();
  const [draggedRating, setDraggedRating] = useState<number>();
  const rating = draggedRating ?? value;

  function previewRating(nextRating: number): void {
    if (nextRating !== rating) playHaptic("selection");
    setDraggedRating(nextRating);
  }

  function commitRating(nextRating: number): void {
    if (nextRating !== rating) playHaptic("selection");
    setDraggedRating(undefined);
    onChange(Math.min(max, Math.max(0, nextRating)));
  }

  // A horizontal-only pan leaves vertical drags to the sheet.
  const panGesture = usePanGesture({
    activeOffsetX: [-4, 4],
    runOnJS: true,
    onUpdate: ({ x }) => previewRating(getRatingAt(x)),
    onDeactivate: ({ x }) => commitRating(getRatingAt(x)),
  });
  const tapGesture = useTapGesture({
    runOnJS: true,
    onActivate: ({ x }) => commitRating(getRatingAt(x)),
  });
  const gesture = useCompetingGestures(panGesture, tapGesture);

  return (
    <View style={styles.row}>
      <GestureDetector gesture={gesture}>
        <View
          accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
          accessibilityRole="adjustable"
          accessible
          aria-label={t("rating")}
          // The native values are integers, so they count half stars.
          aria-valuemax={max / step}
          aria-valuemin={0}
          aria-valuenow={rating / step}
          aria-valuetext={rating ? t("rating_value", { rating }) : t("not_rated")}
          onAccessibilityAction={({ nativeEvent }) =>
            commitRating(rating + (nativeEvent.actionName === "increment" ? step : -step))
          }
        >
          <View aria-hidden>
            <StarRating rating={rating} size={STAR_SIZE} />
          </View>
        </View>
      </GestureDetector>
      {value > 0 && (
        <IconButton
          color="textSecondary"
          icon="undo"
          isPlain
          label={t("clear_rating")}
          onPress={() => commitRating(0)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "center", flexDirection: "row", justifyContent: "space-between" },
});
