import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import type { ReactNode } from "react";

import { createRuntime } from "@/shared/runtime/create-runtime";
import { RuntimeContext } from "@/shared/runtime/runtime";
import type { Services } from "@/shared/services/services";

import { features } from "./features";
import { routeContext } from "./route-context";

/** The composition root. Each entry point calls it with its own services. */
export function registerApp(services: Services): void {
  void SplashScreen.preventAutoHideAsync();
  const runtime = createRuntime(services, features);

  function App(): ReactNode {
    return (
      <RuntimeContext value={runtime}>
        <ExpoRoot context={routeContext} />
      </RuntimeContext>
    );
  }
  registerRootComponent(App);
}
