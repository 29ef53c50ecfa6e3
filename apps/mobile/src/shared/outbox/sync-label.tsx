import type { ReactNode } from "react";

import { Text } from "@/shared/ui/text";

import type { SyncState } from "./edit";
import { t } from "./translator";

/** Marks a record that the server does not have yet. It is text, so it fits in a row's subtitle. */
export function SyncLabel({ state = "sent" }: { state?: SyncState }): ReactNode {
  if (state === "sent") return null;
  return (
    <Text color={state === "refused" ? "error" : "accent"} variant="captionStrong">
      {t(state)}
    </Text>
  );
}
