import { gutter, radius, space } from "@draftinee/design-tokens";
import { useEffect, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { t } from "@/shared/i18n/translator";
import { useColors } from "@/shared/theme/theme";

const SKELETON_DELAY_MS = 400;
const LINE_WIDTHS = ["70%", "52%", "64%", "44%", "58%"] as const;

/** Shows nothing at first, so that a fast response causes no flash. */
export function Skeleton(): ReactNode {
  const fill = { backgroundColor: useColors().surfaceRaised };
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), SKELETON_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isVisible) return null;
  return (
    <View accessible aria-label={t("loading")} role="progressbar" style={styles.container}>
      {LINE_WIDTHS.map((width) => (
        <View key={width} style={styles.row}>
          <View style={[styles.poster, fill]} />
          <View style={styles.lines}>
            <View style={[styles.line, fill, { width }]} />
            <View style={[styles.line, fill]} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: space[5], padding: gutter },
  row: { alignItems: "center", flexDirection: "row", gap: space[3] },
  poster: { borderRadius: radius.poster, height: 57, width: 38 },
  lines: { flex: 1, gap: space[2] },
  line: { borderRadius: radius.pill, height: 12, width: "30%" },
});
