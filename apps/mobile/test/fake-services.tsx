import { Tabs } from "expo-router/js-tabs";
import { View } from "react-native";

import type { Services } from "@/shared/services/services";

import { createFakeAuthBrowser } from "./fake-auth-browser";
import { createFakeNotifications } from "./fake-notifications";

function createMemoryStorage() {
  const items = new Map();
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}

/** Set a date with `fireEvent(screen.getByLabelText(label), "change", date)`. */
function FakeDatePicker({ label, onChange }) {
  return <View accessible aria-label={label} onChange={onChange} />;
}

function FakeTabNavigator({ tabs }) {
  return (
    <Tabs screenOptions={{ headerShown: false }}>
      {tabs.map(({ name, label, badgeCount }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{ title: `${label} tab`, tabBarBadge: badgeCount || undefined }}
        />
      ))}
    </Tabs>
  );
}

export function createFakeServices(api, socketServer): Services {
  const keychain = createMemoryStorage();
  return {
    apiUrl: "https://draftinee.test",
    httpAdapter: api.adapter,
    openSocket: socketServer.openSocket,
    watchNetwork: jest.fn(() => () => {}),
    tokenStore: {
      readToken: () => keychain.getItem("token"),
      writeToken: (token) => keychain.setItem("token", token),
      deleteToken: () => keychain.removeItem("token"),
    },
    storage: createMemoryStorage(),
    playHaptic: jest.fn(),
    shareText: jest.fn(async () => {}),
    copyText: jest.fn(async () => {}),
    getCurrentPosition: jest.fn(async () => null),
    pickImage: jest.fn(async () => null),
    pickDocument: jest.fn(async () => null),
    shareDownload: jest.fn(async () => {}),
    openWebPage: jest.fn(async () => {}),
    authBrowser: createFakeAuthBrowser(),
    notifications: createFakeNotifications(),
    updateWidgets: jest.fn(async () => {}),
    reportError: jest.fn(),
    SiriListener: () => null,
    TabNavigator: FakeTabNavigator,
    DatePicker: FakeDatePicker,
  };
}
