import { gutter, minTouchSize, space } from "@draftinee/design-tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { t } from "@/shared/i18n/translator";
import { navigateBack } from "@/shared/navigation/navigate-back";

import { IconButton } from "./icon-button";
import { OfflineBanner } from "./offline-banner";
import { Text } from "./text";

export type ScreenHeaderProps = {
  title?: string;
  /** `IconButton`s at the end of the header. */
  headerActions?: ReactNode;
  hasBackButton?: boolean;
};

export function ScreenHeader({
  title,
  headerActions,
  hasBackButton = true,
}: ScreenHeaderProps): ReactNode {
  return (
    <>
      <View style={styles.header}>
        <View style={styles.buttons}>
          {hasBackButton && <IconButton icon="back" label={t("back")} onPress={navigateBack} />}
        </View>
        <View style={styles.title}>
          {title ? (
            <Text
              align="center"
              maxFontSizeMultiplier={1.4}
              numberOfLines={1}
              role="heading"
              variant="heading"
            >
              {title}
            </Text>
          ) : null}
        </View>
        <View style={styles.buttons}>{headerActions}</View>
      </View>
      <OfflineBanner />
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: "center",
    flexDirection: "row",
    gap: space[2],
    paddingBottom: space[3],
    paddingHorizontal: gutter,
    paddingTop: space[2],
  },
  buttons: { flexDirection: "row", gap: space[2], minHeight: minTouchSize, minWidth: minTouchSize },
  title: { flex: 1 },
});
