import type { ReactNode } from "react";

import { openPath } from "@/shared/navigation/open-path";
import type { Feature } from "@/shared/runtime/feature";
import { useServices } from "@/shared/runtime/runtime";

import shortcuts from "./shortcuts.json";

function openShortcut(shortcutId: string): void {
  const shortcut = shortcuts.find(({ id }) => id === shortcutId);
  if (shortcut) openPath(shortcut.path);
}

/** Android's shortcuts are links, and need no listener. */
function SiriShortcuts(): ReactNode {
  const { SiriListener } = useServices();
  return <SiriListener onShortcut={openShortcut} />;
}

export const shortcutsFeature: Feature = { name: "shortcuts", SessionEffect: SiriShortcuts };
