import { radius, space } from "@draftinee/design-tokens";
import { useEffect, type ReactNode } from "react";
import { Keyboard, ScrollView, StyleSheet } from "react-native";
import { Dialog as PaperDialog, Portal } from "react-native-paper";

import { Text } from "./text";

type Props = { title: string; onDismiss: () => void; children: ReactNode };

/** Open while it is mounted. The backdrop and Android's back button call `onDismiss`. */
export function Dialog({ title, onDismiss, children }: Props): ReactNode {
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Portal>
      <PaperDialog onDismiss={onDismiss} style={styles.dialog} visible>
        <ScrollView aria-label={title} contentContainerStyle={styles.content} role="dialog">
          <Text role="heading" variant="title">
            {title}
          </Text>
          {children}
        </ScrollView>
      </PaperDialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { borderRadius: radius.card, maxHeight: "85%" },
  content: { gap: space[3], paddingBottom: space[5], paddingHorizontal: space[5] },
});
