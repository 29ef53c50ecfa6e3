import * as Location from "expo-location";

import { getCurrentPosition } from "./location";

jest.mock("expo-location");

beforeEach(() => {
  jest.useFakeTimers();
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
});

test("returns null when the permission is denied", async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await getCurrentPosition()).toBeNull();
});

test.each(["getLastKnownPositionAsync", "getCurrentPositionAsync"])(
  "returns the position from %s",
  async (functionName) => {
    jest
      .mocked(Location)
      [functionName].mockResolvedValue({ coords: { latitude: 51.5, longitude: -0.1 } });

    expect(await getCurrentPosition()).toEqual({ lat: 51.5, lng: -0.1 });
  },
);

test("rejects when no position arrives within the timeout", async () => {
  const errorMessage = getCurrentPosition().catch((error) => error.message);

  await jest.advanceTimersByTimeAsync(15_000);

  expect(await errorMessage).toBe("getCurrentPositionAsync timed out after 15000 ms");
});
