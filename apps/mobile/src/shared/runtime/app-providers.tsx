import * as SplashScreen from "expo-splash-screen";
import { useEffect, useState, type PropsWithChildren, type ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { Provider } from "react-redux";

import { ThemeProvider } from "@/shared/theme/theme-provider";
import { useAppFonts } from "@/shared/theme/use-app-fonts";
import { ConfirmationProvider } from "@/shared/ui/confirmation";
import { OverlayProvider } from "@/shared/ui/overlay";
import { ToastHost } from "@/shared/ui/toast";

import { useRuntime } from "./runtime";

/** Keeps the splash screen up until the fonts and the stored session are loaded. */
export function AppProviders({ children }: PropsWithChildren): ReactNode {
  const { store, restoration } = useRuntime();
  const [isRestored, setIsRestored] = useState(false);
  const isReady = useAppFonts() && isRestored;

  useEffect(() => {
    void restoration.then(() => setIsRestored(true));
  }, [restoration]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <Provider store={store}>
      <GestureHandlerRootView>
        <KeyboardProvider>
          <ThemeProvider overlay={<ToastHost />}>
            <OverlayProvider>
              <ConfirmationProvider>{children}</ConfirmationProvider>
            </OverlayProvider>
          </ThemeProvider>
        </KeyboardProvider>
      </GestureHandlerRootView>
    </Provider>
  );
}
