import "@expo/metro-runtime";
import "./react-native-web-polyfills";

import { registerApp } from "@/register-app";

import { browserServices } from "./browser-services";

registerApp(browserServices);
