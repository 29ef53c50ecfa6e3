// The production entry with its real device services. Only native code is replaced.
import AsyncStorage from "@react-native-async-storage/async-storage";
import { currentUser } from "@test/builders/users";
import { act, render, screen } from "@testing-library/react-native";
import * as SecureStore from "expo-secure-store";
import { AppRegistry, Linking, NativeModules } from "react-native";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("@react-native-community/datetimepicker", () => ({}));
jest.mock("expo-app-intents");
jest.mock("expo-notifications", () => ({
  AndroidImportance: {},
  setNotificationHandler() {},
  setNotificationChannelAsync: async () => null,
  getPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
  getAllScheduledNotificationsAsync: async () => [],
  getLastNotificationResponse: () => null,
  clearLastNotificationResponse() {},
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
}));
jest.mock("expo-secure-store");
jest.mock("expo-widgets", () => ({ createWidget: () => ({ updateSnapshot() {} }) }));
jest.mock("expo-constants", () => {
  const module = jest.requireActual("expo-constants");
  const expoConfig = { scheme: "draftinee", extra: { apiUrl: "https://draftinee.test" } };
  return { ...module, __esModule: true, default: { expoConfig, executionEnvironment: "bare" } };
});
// `require.context` exists only in Metro.
jest.mock("@/route-context", () => {
  const { getMockContext } = require("expo-router/testing-library");
  jest.dontMock("react-native-reanimated").dontMock("expo-linking");
  return { routeContext: getMockContext("./src/app") };
});

const registerComponent = jest.spyOn(AppRegistry, "registerComponent");

beforeAll(async () => {
  jest.useFakeTimers();
  NativeModules.AndroidWidget = { getWidgetInfo: async () => [] };
  // A network that never answers.
  globalThis.WebSocket = jest.fn(() => ({ addEventListener() {}, close() {} }));
  globalThis.XMLHttpRequest = jest.fn(() => ({ open() {}, send() {}, abort() {} }));

  SecureStore.getItemAsync.mockResolvedValue("stored-token");
  await AsyncStorage.setItem(
    "persist:session",
    JSON.stringify({ user: JSON.stringify(currentUser) }),
  );
  require("./index");
});

async function launchApp() {
  const App = registerComponent.mock.lastCall[1]();
  await render(<App />);
  await act(() => jest.advanceTimersByTimeAsync(100));
}

async function openUrl(url) {
  const listener = Linking.addEventListener.mock.lastCall[1];
  await act(() => listener({ url }));
  await act(() => jest.advanceTimersByTimeAsync(100));
}

test("restores the stored session into the native tabs", async () => {
  await launchApp();

  expect(screen.getByRole("heading", { name: "Home" })).toBeOnTheScreen();
});

test.each(["draftinee://s/leagues/REEL42", "https://draftinee.test/s/leagues/REEL42"])(
  "opens %s when the system delivers it",
  async (url) => {
    await launchApp();

    await openUrl(url);

    expect(screen.getByDisplayValue("REEL42")).toBeOnTheScreen();
  },
);
