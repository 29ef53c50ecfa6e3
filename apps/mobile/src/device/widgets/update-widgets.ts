// iOS. Android loads update-widgets.android.ts instead, since it links no expo-widgets code.
import { themeColors } from "@draftinee/design-tokens";
import { createWidget } from "expo-widgets";

import { SIGNED_OUT_SNAPSHOT } from "@/features/widgets/build-snapshot";
import { WIDGET_NAMES, type WidgetSnapshot } from "@/shared/services/widget-snapshot";

import { renderIosWidget } from "./ios-widget";

const widgets = WIDGET_NAMES.map((name) => ({
  name,
  widget: createWidget(name, renderIosWidget, { content: SIGNED_OUT_SNAPSHOT[name], themeColors }),
}));

export async function updateWidgets(snapshot: WidgetSnapshot): Promise<void> {
  for (const { name, widget } of widgets) {
    const content = snapshot[name];
    if (content) widget.updateSnapshot({ content, themeColors });
  }
}
