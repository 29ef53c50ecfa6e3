import { gutter, radius, space } from "@draftinee/design-tokens";
import type { ReactNode } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfigParams } from "react-native-toast-message";

import { getErrorMessage } from "@/shared/api/api-error";

import { Notice } from "./notice";

/** For a result that is not already visible on the screen. */
export function showToast(message: string, type: "info" | "error" = "info"): void {
  Toast.show({ type, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), "error");
}

function renderToast({ isVisible, type, text1 = "" }: ToastConfigParams<unknown>): ReactNode {
  return (
    <View aria-hidden={!isVisible} style={styles.toast}>
      <View style={styles.shadow}>
        <Notice icon={type === "error" ? "warning" : "info"} message={text1} />
      </View>
    </View>
  );
}

export function ToastHost(): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <Toast
      config={{ info: renderToast, error: renderToast }}
      topOffset={top + space[2]}
      type="info"
    />
  );
}

const styles = StyleSheet.create({
  toast: { paddingHorizontal: gutter, width: "100%" },
  shadow: { borderRadius: radius.input, boxShadow: "0 2px 8px rgba(0, 0, 0, 0.5)" },
});
