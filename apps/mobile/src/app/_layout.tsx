import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { useSelector } from "react-redux";

import { PendingLink } from "@/features/links/pending-link";
import { WidgetSync } from "@/features/widgets/widget-sync";
import { AppProviders } from "@/shared/runtime/app-providers";
import { selectSessionStage } from "@/shared/session/session-slice";

export { AppErrorBoundary as ErrorBoundary } from "@/features/crash-recovery/error-boundaries";

export default function RootLayout(): ReactNode {
  return (
    <AppProviders>
      <RootStack />
      <PendingLink />
      <WidgetSync />
    </AppProviders>
  );
}

function RootStack(): ReactNode {
  const stage = useSelector(selectSessionStage);
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={stage === "member"}>
        <Stack.Screen name="(member)" />
      </Stack.Protected>
      <Stack.Protected guard={stage === "profileSetup"}>
        <Stack.Screen name="profile-setup" />
      </Stack.Protected>
      <Stack.Protected guard={stage === "signedOut"}>
        <Stack.Screen name="sign-in" />
        <Stack.Screen name="verify-code" />
      </Stack.Protected>
    </Stack>
  );
}
