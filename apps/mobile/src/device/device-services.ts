import AsyncStorage from "@react-native-async-storage/async-storage";
import * as Clipboard from "expo-clipboard";
import * as WebBrowser from "expo-web-browser";
import { Share } from "react-native";

import type { Services } from "@/shared/services/services";

import { authBrowser } from "./auth-browser";
import { DatePicker } from "./date-picker";
import { pickDocument, shareDownload } from "./documents";
import { playHaptic } from "./haptics";
import { pickImage } from "./image-picker";
import { getCurrentPosition } from "./location";
import { NativeTabNavigator } from "./native-tab-navigator";
import { watchNetwork } from "./network";
import { notifications } from "./notifications";
import { secureTokenStore } from "./secure-token-store";

/** The services that work in a release build and in Expo Go alike. */
export const deviceServices = {
  httpAdapter: "xhr",
  openSocket: (url) => new WebSocket(url),
  watchNetwork,
  tokenStore: secureTokenStore,
  storage: AsyncStorage,
  playHaptic,
  shareText: (message) => Share.share({ message }),
  copyText: (text) => Clipboard.setStringAsync(text),
  getCurrentPosition,
  pickImage,
  pickDocument,
  shareDownload,
  openWebPage: (url) => WebBrowser.openBrowserAsync(url),
  authBrowser,
  notifications,
  TabNavigator: NativeTabNavigator,
  DatePicker,
} satisfies Partial<Services>;
