import Constants from "expo-constants";

import { deviceServices } from "@/device/device-services";
import { registerApp } from "@/register-app";

registerApp({ ...deviceServices, apiUrl: Constants.expoConfig?.extra?.apiUrl });
