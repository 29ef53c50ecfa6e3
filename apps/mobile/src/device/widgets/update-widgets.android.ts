import AsyncStorage from "@react-native-async-storage/async-storage";
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetRepresentation,
} from "react-native-android-widget";

import { SIGNED_OUT_SNAPSHOT } from "@/features/widgets/build-snapshot";
import {
  WIDGET_NAMES,
  type WidgetContent,
  type WidgetName,
  type WidgetSnapshot,
} from "@/shared/services/widget-snapshot";

import { renderAndroidWidget } from "./android-widget";

const STORAGE_KEY_PREFIX = "widget:";

async function readContent(name: WidgetName): Promise<WidgetContent> {
  const json = await AsyncStorage.getItem(STORAGE_KEY_PREFIX + name);
  return json ? JSON.parse(json) : SIGNED_OUT_SNAPSHOT[name];
}

async function renderStoredWidget(info: WidgetInfo): Promise<WidgetRepresentation> {
  return renderAndroidWidget(await readContent(info.widgetName as WidgetName), info.width);
}

// Android runs this without the app's screens, when a widget is added or resized and after a reboot.
registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) =>
  renderWidget(await renderStoredWidget(widgetInfo)),
);

export async function updateWidgets(snapshot: WidgetSnapshot): Promise<void> {
  const updates = WIDGET_NAMES.filter((name) => snapshot[name]).map(async (name) => {
    await AsyncStorage.setItem(STORAGE_KEY_PREFIX + name, JSON.stringify(snapshot[name]));
    await requestWidgetUpdate({ widgetName: name, renderWidget: renderStoredWidget });
  });
  await Promise.all(updates);
}
