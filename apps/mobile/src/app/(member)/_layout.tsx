import { Stack } from "expo-router";
import type { ReactNode } from "react";

import { ScreenErrorBoundary } from "@/features/crash-recovery/error-boundaries";
import { useSocketConnection } from "@/shared/realtime/use-socket-connection";
import { useRuntime } from "@/shared/runtime/runtime";

export const unstable_settings = { anchor: "(tabs)", screenErrorBoundary: ScreenErrorBoundary };

export default function MemberLayout(): ReactNode {
  const { features } = useRuntime();
  useSocketConnection();
  return (
    <>
      <Stack screenOptions={{ headerShown: false }} />
      {features.map(({ name, SessionEffect }) => SessionEffect && <SessionEffect key={name} />)}
    </>
  );
}
