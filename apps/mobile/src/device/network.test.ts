import NetInfo from "@react-native-community/netinfo";

import { watchNetwork } from "./network";

jest.mock("@react-native-community/netinfo", () => ({ addEventListener: jest.fn() }));

test.each([
  ["cellular", [true, false, true]],
  ["wifi", [true, true]],
])("reports a change from wifi to %s as %j", (type, expectedValues) => {
  const listener = jest.fn();
  watchNetwork(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  emitState({ type: "wifi", isConnected: true });
  emitState({ type, isConnected: true });

  expect(listener.mock.calls.flat()).toEqual(expectedValues);
});
