import type { PoolCategory } from "@draftinee/contract/pools";
import { space } from "@draftinee/design-tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/shared/ui/text";

import { t } from "./translator";

export function CategoryHeading({ category }: { category: PoolCategory }): ReactNode {
  return (
    <View style={styles.heading}>
      <Text role="heading" style={styles.name} variant="heading">
        {category.name}
      </Text>
      <Text color="textSecondary" variant="figureSmall">
        {t("point_count", { count: category.points })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: "center", flexDirection: "row", gap: space[3], paddingTop: space[4] },
  name: { flex: 1 },
});
