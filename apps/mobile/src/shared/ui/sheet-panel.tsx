import { gutter, radius, space } from "@draftinee/design-tokens";
import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
  type BottomSheetScrollViewMethods,
} from "@gorhom/bottom-sheet";
import { useRef, useState, type ComponentRef, type ReactNode } from "react";
import { StyleSheet, TextInput, View, type LayoutChangeEvent } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useColors } from "@/shared/theme/theme";

import { Footer } from "./footer";

/** Leaves room for the hint or error under the focused input. */
const INPUT_MARGIN = space[10];

type BodyProps = { children: ReactNode; footer: ReactNode };
type Props = BodyProps & { canSwipeClosed: boolean; onClose: () => void };

/** The library's own background announces itself to screen readers as a slider. */
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, styles.background, { backgroundColor: useColors().surface }]} />;
}

function SheetHandle(): ReactNode {
  return <View style={[styles.handle, { backgroundColor: useColors().outline }]} />;
}

/** The library sizes the sheet by its scrolling content, which therefore reserves the footer's height. */
function SheetBody({ children, footer }: BodyProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const [footerHeight, setFooterHeight] = useState(0);
  const bodyHeight = useRef(0);
  const scrollView = useRef<BottomSheetScrollViewMethods>(null);
  const content = useRef<ComponentRef<typeof View>>(null);

  /** The library shrinks a tall sheet above the keyboard, but does not scroll it. */
  function scrollToFocusedInput(): void {
    if (!isKeyboardVisible || !content.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_x, y, _w, height) => {
      const hiddenHeight = y + height + INPUT_MARGIN - (bodyHeight.current - footerHeight);
      scrollView.current?.scrollTo({ y: Math.max(0, hiddenHeight), animated: false });
    });
  }

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    bodyHeight.current = nativeEvent.layout.height;
    scrollToFocusedInput();
  }

  return (
    <View onLayout={handleLayout} style={styles.body} testID="sheet-body">
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={scrollToFocusedInput}
        ref={scrollView}
      >
        <View
          onFocus={scrollToFocusedInput}
          ref={content}
          style={[styles.content, { marginBottom: footerHeight + bottom }]}
        >
          {children}
        </View>
      </BottomSheetScrollView>
      {footer ? (
        <View style={[styles.footer, { paddingBottom: isKeyboardVisible ? 0 : bottom }]}>
          <Footer onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
            {footer}
          </Footer>
        </View>
      ) : null}
    </View>
  );
}

/** Render it inside an `Overlay`: within a native tab on iOS, the safe area includes the tab bar. */
export function SheetPanel({ canSwipeClosed, onClose, ...body }: Props): ReactNode {
  return (
    <BottomSheet
      accessibilityLabel={null}
      accessibilityRole={null}
      accessible={false}
      // A vertical-only pan leaves horizontal drags to the star rating and to text selection.
      activeOffsetY={[-8, 8]}
      backgroundComponent={SheetBackground}
      enablePanDownToClose={canSwipeClosed}
      handleComponent={SheetHandle}
      keyboardBlurBehavior="restore"
      onClose={onClose}
      topInset={useSafeAreaInsets().top + space[3]}
    >
      <SheetBody {...body} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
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
  body: { flex: 1 },
  content: { gap: space[3], paddingBottom: space[4], paddingHorizontal: gutter },
  footer: { bottom: 0, left: 0, position: "absolute", right: 0 },
});
