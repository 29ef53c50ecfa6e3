import { gutter, radius, space } from "@draftinee/design-tokens";
import BottomSheet, {
  BottomSheetScrollView,
  BottomSheetTextInput,
  type BottomSheetBackgroundProps,
} from "@gorhom/bottom-sheet";
import { useEffect, useEffectEvent, useState, type ReactNode } from "react";
import {
  BackHandler,
  Keyboard,
  Pressable,
  StyleSheet,
  View,
  type TextInputProps,
} from "react-native";
import { Portal } from "react-native-paper";
import Animated, { FadeIn, FadeOut } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useAction } from "@/shared/hooks/use-action";
import { t } from "@/shared/i18n/translator";
import { useColors } from "@/shared/theme/theme";

import { useConfirmation } from "./confirmation";
import { Footer } from "./footer";
import { IconButton } from "./icon-button";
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
  return <BottomSheetTextInput {...props} />;
}

/** The library's own background announces itself to screen readers as a slider. */
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, styles.background, { backgroundColor: useColors().surface }]} />;
}

function SheetHandle(): ReactNode {
  return <View style={[styles.handle, { backgroundColor: useColors().outline }]} />;
}

function useBackButton(onPress: () => void): void {
  const handlePress = useEffectEvent(onPress);
  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, []);
}

/** Open while it is mounted. A swipe, the backdrop, Close and Android's back call `onDismiss`. */
export function Sheet(props: Props): ReactNode {
  const { title, overline, onDismiss, children, footer, hasUnsavedInput } = props;
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const confirmAction = useConfirmation();
  const [footerHeight, setFooterHeight] = useState(0);

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t("discard_title"),
      message: t("discard_message"),
      confirmLabel: t("discard_confirm"),
    });
    if (isConfirmed) onDismiss();
  }

  const [requestClose] = useAction(() => (hasUnsavedInput ? confirmDiscard() : onDismiss()));
  useBackButton(requestClose);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <Animated.View
        aria-label={title}
        aria-modal
        entering={FadeIn.duration(FADE_DURATION_MS)}
        exiting={FadeOut.duration(FADE_DURATION_MS)}
        onAccessibilityEscape={requestClose}
        role="dialog"
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
      >
        <Pressable accessible={false} onPress={requestClose} style={styles.fill} />
        <BottomSheet
          accessibilityLabel={null}
          accessibilityRole={null}
          accessible={false}
          backgroundComponent={SheetBackground}
          enablePanDownToClose={!hasUnsavedInput}
          handleComponent={SheetHandle}
          keyboardBlurBehavior="restore"
          onClose={onDismiss}
          topInset={insets.top + space[3]}
        >
          <View style={styles.fill}>
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <View
                style={[styles.content, { marginBottom: footer ? footerHeight : insets.bottom }]}
              >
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
              </View>
            </BottomSheetScrollView>
            {footer ? (
              <View
                onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
                style={[styles.footer, { paddingBottom: insets.bottom }]}
              >
                <Footer>{footer}</Footer>
              </View>
            ) : null}
          </View>
        </BottomSheet>
      </Animated.View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  background: {
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    pointerEvents: "none",
  },
  handle: {
    alignSelf: "center",
    borderRadius: radius.pill,
    height: 4,
    marginVertical: space[2],
    width: 36,
  },
  content: { gap: space[3], paddingBottom: space[4], paddingHorizontal: gutter },
  header: { alignItems: "center", flexDirection: "row", gap: space[3] },
  footer: { bottom: 0, left: 0, position: "absolute", right: 0 },
});
