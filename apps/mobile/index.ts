import Constants from "expo-constants";

import { reportError, startCrashReports } from "@/device/crash-reports";
import { deviceServices } from "@/device/device-services";
import { SiriListener } from "@/device/siri-listener";
import { updateWidgets } from "@/device/widgets/update-widgets";
import { registerApp } from "@/register-app";

const { apiUrl, environment, sentryDsn } = Constants.expoConfig?.extra ?? {};

startCrashReports({ dsn: sentryDsn, environment });
registerApp({ ...deviceServices, apiUrl, reportError, updateWidgets, SiriListener });
