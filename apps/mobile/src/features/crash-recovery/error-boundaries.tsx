import type { ErrorBoundaryProps } from "expo-router";
import { useEffect, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { signOut } from "@/features/auth/sign-out";
import { useRuntime, useServices } from "@/shared/runtime/runtime";
import { useColors } from "@/shared/theme/theme";
import { Button } from "@/shared/ui/button";
import { EmptyState } from "@/shared/ui/empty-state";
import { Screen } from "@/shared/ui/screen";
import { ScrollContent } from "@/shared/ui/scroll-content";
import { Text } from "@/shared/ui/text";

import { t } from "./translator";

function CrashNotice({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { reportError } = useServices();
  useEffect(() => {
    reportError(error);
  }, [error, reportError]);
  return (
    <EmptyState
      action={{ label: t("try_again"), onPress: retry }}
      illustration="tornFilm"
      message={t("message")}
      title={t("title")}
    />
  );
}

/** Replaces one screen. Navigation and the rest of the app keep working. */
export function ScreenErrorBoundary(props: ErrorBoundaryProps): ReactNode {
  return (
    <Screen>
      <ScrollContent>
        <CrashNotice {...props} />
      </ScrollContent>
    </Screen>
  );
}

/** Renders outside `AppProviders`. Signing out discards stored state that fails at every launch. */
export function AppErrorBoundary(props: ErrorBoundaryProps): ReactNode {
  const runtime = useRuntime();
  const colors = useColors();

  async function signOutAndRetry(): Promise<void> {
    await signOut(runtime);
    // The error has unmounted NotificationsSync, which otherwise does this at sign-out.
    void runtime.services.notifications.resetDevice();
    await props.retry();
  }

  return (
    <SafeAreaView style={[styles.container, { backgroundColor: colors.background }]}>
      <ScrollContent>
        <CrashNotice {...props} />
        <Text align="center" color="textSecondary" variant="caption">
          {t("sign_out_hint")}
        </Text>
        <Button label={t("sign_out")} onPress={signOutAndRetry} variant="text" />
      </ScrollContent>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
