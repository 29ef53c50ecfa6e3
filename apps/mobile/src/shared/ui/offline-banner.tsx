import { space } from "@draftinee/design-tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import { selectIsOffline } from "@/shared/api/connectivity-slice";
import { t } from "@/shared/i18n/translator";
import { useColors } from "@/shared/theme/theme";

import { Icon } from "./icon";
import { Text } from "./text";

export function OfflineBanner(): ReactNode {
  const colors = useColors();
  const isOffline = useSelector(selectIsOffline);
  if (!isOffline) return null;
  return (
    <View aria-live="polite" style={[styles.banner, { backgroundColor: colors.surfaceRaised }]}>
      <Icon color="textSecondary" name="offline" size={16} />
      <Text color="textSecondary" variant="caption">
        {t("offline_banner")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: "center",
    flexDirection: "row",
    gap: space[2],
    justifyContent: "center",
    marginBottom: space[2],
    padding: space[1],
  },
});
