import {
  createContext,
  use,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
} from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";

import { useAnnouncement } from "@/shared/hooks/use-announcement";

/** The ids of the open overlays, with the top one last. */
type OverlayStack = [ids: string[], setIds: Dispatch<SetStateAction<string[]>>];

const OverlayStackContext = createContext<OverlayStack | null>(null);

/** `aria-modal` hides only a view's siblings, and only on iOS, so a covered layer hides itself. */
function Layer({ isCovered, children }: PropsWithChildren<{ isCovered: boolean }>): ReactNode {
  return (
    <View
      accessibilityElementsHidden={isCovered}
      collapsable={false}
      importantForAccessibility={isCovered ? "no-hide-descendants" : "auto"}
      style={styles.layer}
    >
      {children}
    </View>
  );
}

export function OverlayProvider({ children }: PropsWithChildren): ReactNode {
  const [ids, setIds] = useState<string[]>([]);
  return (
    <OverlayStackContext value={[ids, setIds]}>
      <Layer isCovered={ids.length > 0}>{children}</Layer>
    </OverlayStackContext>
  );
}

/** Renders above every screen and the tab bar, closes the keyboard and confines screen readers. */
export function Overlay({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  const stack = use(OverlayStackContext);
  if (!stack) throw new Error(`Overlay "${title}" was rendered outside OverlayProvider`);
  const [ids, setIds] = stack;
  const id = useId();

  useAnnouncement(title);
  useEffect(() => {
    Keyboard.dismiss();
    setIds((openIds) => [...openIds, id]);
    return () => setIds((openIds) => openIds.filter((openId) => openId !== id));
  }, [id, setIds]);

  return (
    <Portal>
      <Layer isCovered={ids.slice(0, -1).includes(id)}>{children}</Layer>
    </Portal>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1 },
});
