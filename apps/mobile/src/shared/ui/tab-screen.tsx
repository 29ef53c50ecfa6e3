import { gutter, space } from "@draftinee/design-tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SafeAreaView } from "react-native-screens/experimental";

import { useRuntime } from "@/shared/runtime/runtime";
import { useColors } from "@/shared/theme/theme";

import { OfflineBanner } from "./offline-banner";
import { Text } from "./text";

type Props = {
  children: ReactNode;
  title?: string;
  /** Replaces the features' header actions. */
  headerActions?: ReactNode;
  /** Drawn behind the header and the status bar. */
  backdrop?: ReactNode;
};

function FeatureHeaderActions(): ReactNode {
  const { features } = useRuntime();
  return features
    .map(({ name, HeaderAction }) => HeaderAction && <HeaderAction key={name} />)
    .reverse();
}

/** A tab's root screen. Its content ends above the native tab bar. */
export function TabScreen({ children, title, headerActions, backdrop }: Props): ReactNode {
  const colors = useColors();
  const { top } = useSafeAreaInsets();
  return (
    <SafeAreaView
      edges={{ bottom: true }}
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      {backdrop}
      <View style={[styles.header, { paddingTop: top + space[2] }]}>
        <View style={styles.fill}>
          {title ? (
            <Text maxFontSizeMultiplier={1.3} numberOfLines={1} role="heading" variant="display">
              {title}
            </Text>
          ) : null}
        </View>
        {headerActions ?? <FeatureHeaderActions />}
      </View>
      <OfflineBanner />
      <View style={styles.fill}>{children}</View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    alignItems: "center",
    flexDirection: "row",
    gap: space[2],
    paddingBottom: space[3],
    paddingHorizontal: gutter,
  },
});
