import { radius, space } from "@draftinee/design-tokens";
import { BlurTargetView, BlurView } from "expo-blur";
import { useRef, type ComponentRef, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useColors, useThemeName } from "@/shared/theme/theme";
import { Text } from "@/shared/ui/text";
import { Touchable } from "@/shared/ui/touchable";

import { t } from "./translator";

/** Blurs placeholder text: a screen reader ignores a blur, and Android before 12 draws none. */
export function SpoilerCover({ onReveal }: { onReveal: () => void }): ReactNode {
  const colors = useColors();
  const themeName = useThemeName();
  const blurTarget = useRef<ComponentRef<typeof View>>(null);
  return (
    <Touchable aria-label={t("spoiler_cover")} onPress={onReveal} style={styles.cover}>
      <BlurTargetView
        aria-hidden
        ref={blurTarget}
        style={[styles.placeholder, { backgroundColor: colors.background }]}
      >
        <Text color="textSecondary" numberOfLines={2}>
          {t("spoiler_placeholder")}
        </Text>
      </BlurTargetView>
      <BlurView
        blurMethod="dimezisBlurViewSdk31Plus"
        blurTarget={blurTarget}
        intensity={24}
        style={styles.blur}
        tint={themeName}
      >
        <View style={[styles.pill, { backgroundColor: colors.surfaceRaised }]}>
          <Text align="center" variant="captionStrong">
            {t("spoiler_cover")}
          </Text>
        </View>
      </BlurView>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cover: { borderRadius: radius.input, overflow: "hidden" },
  placeholder: { padding: space[1] + 2 },
  blur: { alignItems: "center", inset: 0, justifyContent: "center", position: "absolute" },
  pill: { borderRadius: radius.card, paddingHorizontal: space[3], paddingVertical: space[1] },
});
