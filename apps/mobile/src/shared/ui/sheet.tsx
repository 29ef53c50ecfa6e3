import { space } from "@draftinee/design-tokens";
import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent, type ReactNode } from "react";
import { BackHandler, Pressable, StyleSheet, View, type TextInputProps } from "react-native";
import Animated, { FadeIn, FadeOut } from "react-native-reanimated";

import { useAction } from "@/shared/hooks/use-action";
import { t } from "@/shared/i18n/translator";
import { useColors } from "@/shared/theme/theme";

import { useDiscardConfirmation } from "./confirmation";
import { IconButton } from "./icon-button";
import { Overlay } from "./overlay";
import { SheetPanel } from "./sheet-panel";
import { Text } from "./text";

const FADE_DURATION_MS = 150;

type Props = {
  title: string;
  /** A label above the title. */
  overline?: string;
  onDismiss: () => void;
  /** They render in a portal, so call `useConfirmation` and route hooks outside them. */
  children: ReactNode;
  /** Stays in view under the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** Disables the swipe, and makes every other way of closing ask first. */
  hasUnsavedInput?: boolean;
};

/** The `render` prop of a `TextField` in a sheet, which makes the sheet follow the keyboard. */
export function renderSheetInput(props: TextInputProps): ReactNode {
  return <BottomSheetTextInput {...props} style={[props.style, styles.input]} />;
}

function useBackButton(isEnabled: boolean, onPress: () => void): void {
  const handlePress = useEffectEvent(onPress);
  useEffect(() => {
    if (!isEnabled) return undefined;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}

/**
 * Open while it is mounted. A swipe, the backdrop, Close and Android's back call `onDismiss`. While
 * a link or notification has opened another screen, the sheet is hidden and its form keeps its input.
 */
export function Sheet(props: Props): ReactNode {
  const { title, overline, onDismiss, children, footer, hasUnsavedInput } = props;
  const colors = useColors();
  const isFocused = useIsFocused();
  const confirmDiscard = useDiscardConfirmation();
  const [requestClose] = useAction(async () => {
    if (!hasUnsavedInput || (await confirmDiscard())) onDismiss();
  });
  useBackButton(isFocused, requestClose);

  if (!isFocused) return null;
  return (
    <Overlay title={title}>
      <Animated.View
        aria-label={title}
        aria-modal
        entering={FadeIn.duration(FADE_DURATION_MS)}
        exiting={FadeOut.duration(FADE_DURATION_MS)}
        onAccessibilityEscape={requestClose}
        role="dialog"
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
      >
        <Pressable
          accessible={false}
          importantForAccessibility="no"
          onPress={requestClose}
          style={styles.fill}
        />
        <SheetPanel canSwipeClosed={!hasUnsavedInput} footer={footer} onClose={onDismiss}>
          <View style={styles.header}>
            <View style={styles.fill}>
              {overline ? (
                <Text color="accent" variant="label">
                  {overline}
                </Text>
              ) : null}
              <Text numberOfLines={2} role="heading" variant="title">
                {title}
              </Text>
            </View>
            <IconButton icon="close" label={t("close")} onPress={requestClose} />
          </View>
          {children}
        </SheetPanel>
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { alignItems: "center", flexDirection: "row", gap: space[3] },
  // Longer text scrolls inside the input, so that the whole input fits above the keyboard.
  input: { maxHeight: 160 },
});
