import { router } from "expo-router";

const TAB_PATH_PATTERN = /^\/(leagues|journal|messages|profile)?(\?|$)/;

export function openPath(path: string): void {
  // From a stack screen, `navigate` would push a second set of tabs, which has no back button.
  if (TAB_PATH_PATTERN.test(path) && router.canDismiss()) router.dismissTo(path);
  else router.navigate(path);
}
