import { gutter, space } from "@draftinee/design-tokens";
import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { ReactNode, Ref } from "react";
import { StyleSheet } from "react-native";

import { useRefreshControl } from "./use-refresh-control";

export type VirtualListProps<Item> = Omit<FlashListProps<Item>, "onRefresh"> & {
  ref?: Ref<FlashListRef<Item>>;
  onRefresh?: () => unknown;
};

/** A FlashList with the gutter, pull to refresh and keyboard handling. */
export function VirtualList<Item>({ onRefresh, ...props }: VirtualListProps<Item>): ReactNode {
  return (
    <FlashList
      contentContainerStyle={styles.content}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // By default a row inserted at the top would stay out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={useRefreshControl(onRefresh)}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: space[6], paddingHorizontal: gutter },
});
