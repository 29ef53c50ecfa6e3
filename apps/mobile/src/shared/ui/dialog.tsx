import { radius, space } from "@draftinee/design-tokens";
import { usePathname } from "expo-router";
import { useEffect, useEffectEvent, useState, type ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { Dialog as PaperDialog } from "react-native-paper";

import { Overlay } from "./overlay";
import { Text } from "./text";

type Props = { title: string; onDismiss: () => void; children: ReactNode };

function useNavigationListener(onNavigate: () => void): void {
  const pathname = usePathname();
  const [initialPathname] = useState(pathname);
  const handleNavigate = useEffectEvent(onNavigate);
  useEffect(() => {
    if (pathname !== initialPathname) handleNavigate();
  }, [initialPathname, pathname]);
}

/**
 * Open while it is mounted. The backdrop, Android's back button, and a link or notification that
 * opens another screen call `onDismiss`.
 */
export function Dialog({ title, onDismiss, children }: Props): ReactNode {
  useNavigationListener(onDismiss);
  return (
    <Overlay title={title}>
      <PaperDialog onDismiss={onDismiss} style={styles.dialog} visible>
        <ScrollView
          alwaysBounceVertical={false}
          aria-label={title}
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled"
          role="dialog"
        >
          <Text role="heading" variant="title">
            {title}
          </Text>
          {children}
        </ScrollView>
      </PaperDialog>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: { borderRadius: radius.card, maxHeight: "85%" },
  content: { gap: space[3], paddingBottom: space[5], paddingHorizontal: space[5] },
});
