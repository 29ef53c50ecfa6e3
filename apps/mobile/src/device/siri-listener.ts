import { removePendingInvocationAsync, useAppIntents } from "expo-app-intents";

import type { SiriListenerProps } from "@/shared/services/services";

/** iOS queues invocations until this is mounted. Only the last one opens a screen. */
export function SiriListener({ onShortcut }: SiriListenerProps): null {
  useAppIntents(async (invocations) => {
    const lastInvocation = invocations.at(-1);
    if (lastInvocation) onShortcut(lastInvocation.name);
    for (const { id } of invocations) await removePendingInvocationAsync(id);
  });
  return null;
}
