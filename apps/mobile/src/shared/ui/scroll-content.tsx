import { gutter, space } from "@draftinee/design-tokens";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { useRefreshControl } from "./use-refresh-control";

type Props = { children: ReactNode; onRefresh?: () => unknown };

/** A screen's scrolling body, for content of bounded length. Long lists use `PagedList`. */
export function ScrollContent({ children, onRefresh }: Props): ReactNode {
  return (
    <ScrollView
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: space[3], paddingBottom: space[6], paddingHorizontal: gutter },
});
