import type { AxiosRequestConfig } from "axios";
import type { ComponentType } from "react";
import type { Storage } from "redux-persist";

import type { IconName } from "@/shared/ui/icon-symbols";

import type { AuthBrowser } from "./auth-browser";
import type { NotificationService } from "./notification-service";
import type { WidgetSnapshot } from "./widget-snapshot";

export type TokenStore = {
  readToken: () => Promise<string | null>;
  writeToken: (token: string) => Promise<void>;
  deleteToken: () => Promise<void>;
};

export type HapticKind = "selection" | "impact" | "success" | "warning";

/** A value for `FormData.append`. React Native uploads a local file from its URI. */
export type UploadFile = Blob | { uri: string; name: string; type: string };

export type PickedDocument = { file: UploadFile; name: string; sizeBytes: number | undefined };

export type Position = { lat: number; lng: number };

export type Download = { url: string; token: string; fileName: string; mimeType: string };

export type TabNavigatorProps = {
  tabs: { name: string; label: string; icon: IconName; badgeCount?: number }[];
};

export type DatePickerProps = {
  label: string;
  mode: "date" | "time";
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onChange: (value: Date) => void;
};

export type SiriListenerProps = { onShortcut: (shortcutId: string) => void };

/** What the app needs from the device and the network. An entry point passes it to registerApp. */
export type Services = {
  apiUrl: string;
  httpAdapter: AxiosRequestConfig["adapter"];
  openSocket: (url: string) => WebSocket;
  /** Calls `listener` when the device gains or loses its network. Returns an unsubscribe function. */
  watchNetwork: (listener: (isConnected: boolean) => void) => () => void;
  tokenStore: TokenStore;
  storage: Storage;
  playHaptic: (kind: HapticKind) => void;
  shareText: (message: string) => Promise<unknown>;
  copyText: (text: string) => Promise<unknown>;
  /** Asks for permission. Resolves with null when it is denied. */
  getCurrentPosition: () => Promise<Position | null>;
  /** Opens the photo library. Resolves with a JPEG, or null when the user cancels. */
  pickImage: () => Promise<UploadFile | null>;
  pickDocument: () => Promise<PickedDocument | null>;
  /** Downloads a file from the API and opens the share sheet for it. */
  shareDownload: (download: Download) => Promise<void>;
  openWebPage: (url: string) => Promise<unknown>;
  authBrowser: AuthBrowser;
  notifications: NotificationService;
  updateWidgets: (snapshot: WidgetSnapshot) => Promise<void>;
  reportError: (error: unknown) => void;
  SiriListener: ComponentType<SiriListenerProps>;
  TabNavigator: ComponentType<TabNavigatorProps>;
  DatePicker: ComponentType<DatePickerProps>;
};
