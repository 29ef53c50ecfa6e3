import type { Position, Services } from "@/shared/services/services";

import { browserAuthBrowser } from "./browser-auth";
import { BrowserDatePicker } from "./browser-date-picker";
import { pickDocument, pickFile, saveDownload } from "./browser-files";
import { browserNotifications } from "./browser-notifications";
import { BrowserTabNavigator } from "./browser-tab-navigator";

const storage = {
  getItem: async (key: string) => localStorage.getItem(key),
  setItem: async (key: string, value: string) => localStorage.setItem(key, value),
  removeItem: async (key: string) => localStorage.removeItem(key),
};

function watchNetwork(listener: (isConnected: boolean) => void): () => void {
  const controller = new AbortController();
  addEventListener("online", () => listener(true), { signal: controller.signal });
  addEventListener("offline", () => listener(false), { signal: controller.signal });
  return () => controller.abort();
}

function getCurrentPosition(): Promise<Position | null> {
  return new Promise((resolve) =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      () => resolve(null),
    ),
  );
}

export const browserServices: Services = {
  // The end-to-end tests store the address of their own server.
  apiUrl:
    localStorage.getItem("apiUrl") ??
    `http://${location.hostname}:${process.env.EXPO_PUBLIC_API_PORT}`,
  httpAdapter: "xhr",
  openSocket: (url) => new WebSocket(url),
  watchNetwork,
  tokenStore: {
    readToken: () => storage.getItem("token"),
    writeToken: (token) => storage.setItem("token", token),
    deleteToken: () => storage.removeItem("token"),
  },
  storage,
  playHaptic: () => {},
  shareText: async (message) => prompt("A phone opens its share sheet with:", message),
  copyText: (text) => navigator.clipboard.writeText(text),
  getCurrentPosition,
  pickImage: () => pickFile("image/*"),
  pickDocument,
  shareDownload: saveDownload,
  openWebPage: async (url) => open(url),
  authBrowser: browserAuthBrowser,
  notifications: browserNotifications,
  updateWidgets: async () => {},
  // An uncaught error fails an end-to-end test, so an error boundary must not hide one.
  reportError: (error) => reportError(error),
  SiriListener: () => null,
  TabNavigator: BrowserTabNavigator,
  DatePicker: BrowserDatePicker,
};
