import * as Location from "expo-location";

import type { Position } from "@/shared/services/services";

const POSITION_TIMEOUT_MS = 15_000;
const RECENT_POSITION = { maxAge: 120_000, requiredAccuracy: 150 };

/** The library has no timeout, and indoors a phone can wait for a position indefinitely. */
function requestPosition(): Promise<Location.LocationObject> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`getCurrentPositionAsync timed out after ${POSITION_TIMEOUT_MS} ms`)),
      POSITION_TIMEOUT_MS,
    );
    void Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

export async function getCurrentPosition(): Promise<Position | null> {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  if (!granted) return null;
  const { coords } =
    (await Location.getLastKnownPositionAsync(RECENT_POSITION)) ?? (await requestPosition());
  return { lat: coords.latitude, lng: coords.longitude };
}
