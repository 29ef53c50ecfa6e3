import { gutter, minTouchSize, space } from "@draftinee/design-tokens";
import { useState, type ReactElement, type ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { Gesture } from "react-native-gesture-handler";
import ReorderableList, { useReorderableDrag } from "react-native-reorderable-list";

import { t } from "@/shared/i18n/translator";
import { useServices } from "@/shared/runtime/runtime";
import { useColors } from "@/shared/theme/theme";

import { Icon } from "./icon";

/**
 * A touch that ended while JavaScript was busy still reports its press-in. The library would never
 * release a drag started by it, whereas this delay expires only if the finger is still down.
 */
const DRAG_DELAY_MS = 10;

type Props<Item> = {
  items: Item[];
  getKey: (item: Item) => string;
  getLabel: (item: Item) => string;
  /** The row renders `dragHandle` among its actions. */
  renderRow: (item: Item, index: number, dragHandle: ReactNode) => ReactNode;
  onMove: (fromIndex: number, toIndex: number) => void;
  onEndReached?: () => void;
  header?: ReactElement;
  footer?: ReactElement;
};

function DragHandle({
  label,
  onStep,
}: {
  label: string;
  onStep: (step: number) => void;
}): ReactNode {
  const startDrag = useReorderableDrag();
  return (
    <Pressable
      accessibilityActions={[
        { name: "moveUp", label: t("move_up") },
        { name: "moveDown", label: t("move_down") },
      ]}
      aria-label={t("reorder", { label })}
      delayLongPress={DRAG_DELAY_MS}
      onAccessibilityAction={({ nativeEvent }) =>
        onStep(nativeEvent.actionName === "moveUp" ? -1 : 1)
      }
      onLongPress={startDrag}
      role="button"
      style={styles.handle}
    >
      <Icon color="textSecondary" name="drag" />
    </Pressable>
  );
}

/** A list that reorders by dragging a handle, or by the handle's accessibility actions. */
export function DragList<Item>(props: Props<Item>): ReactNode {
  const { items, getKey, getLabel, renderRow, onMove, onEndReached, header, footer } = props;
  const colors = useColors();
  const { playHaptic } = useServices();
  // A vertical-only pan leaves the horizontal back gesture to the navigator.
  const [panGesture] = useState(() => Gesture.Pan().activeOffsetY([-8, 8]));

  function moveItem(fromIndex: number, toIndex: number): void {
    if (toIndex < 0 || toIndex >= items.length) return;
    playHaptic("impact");
    onMove(fromIndex, toIndex);
  }

  return (
    <ReorderableList
      contentContainerStyle={styles.content}
      data={items}
      keyboardShouldPersistTaps="handled"
      keyExtractor={getKey}
      ListFooterComponent={footer}
      ListHeaderComponent={header}
      onEndReached={onEndReached}
      onReorder={({ from, to }) => moveItem(from, to)}
      // @ts-expect-error The library needs the builder gesture, whose type gesture-handler 3 renamed.
      panGesture={panGesture}
      renderItem={({ item, index }) => (
        <View style={{ backgroundColor: colors.background }}>
          {renderRow(
            item,
            index,
            <DragHandle label={getLabel(item)} onStep={(step) => moveItem(index, index + step)} />,
          )}
        </View>
      )}
      testID="drag-list"
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: space[6], paddingHorizontal: gutter },
  handle: {
    alignItems: "center",
    height: minTouchSize,
    justifyContent: "center",
    width: minTouchSize,
  },
});
