import Constants from "expo-constants";

import { deviceServices } from "@/device/device-services";
import { registerApp } from "@/register-app";

// On a phone, localhost is the phone itself. The API runs on the computer that runs Metro.
const metroHost = Constants.expoConfig?.hostUri?.split(":")[0] ?? "localhost";

registerApp({
  ...deviceServices,
  apiUrl: `http://${metroHost}:${process.env.EXPO_PUBLIC_API_PORT}`,
  // Expo Go has no native code for widgets, Sentry or Siri.
  updateWidgets: async () => {},
  reportError: (error) => console.error(error),
  SiriListener: () => null,
});
