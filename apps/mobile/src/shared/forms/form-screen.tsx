import { gutter, space } from "@draftinee/design-tokens";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useColors } from "@/shared/theme/theme";
import { Footer } from "@/shared/ui/footer";
import { ScreenHeader, type ScreenHeaderProps } from "@/shared/ui/screen-header";

type Props = ScreenHeaderProps & { children: ReactNode; footer: ReactNode };

/** A screen of fields. `footer` follows the keyboard, and the focused field scrolls above both. */
export function FormScreen({ children, footer, ...header }: Props): ReactNode {
  const colors = useColors();
  const { top, bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View
      style={[
        styles.screen,
        { backgroundColor: colors.background, paddingTop: top, paddingBottom: bottom },
      ]}
    >
      <ScreenHeader {...header} />
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + space[10]}
        contentContainerStyle={styles.content}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: bottom }}>
        <Footer onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
          {footer}
        </Footer>
      </KeyboardStickyView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { gap: space[4], paddingBottom: space[6], paddingHorizontal: gutter },
});
