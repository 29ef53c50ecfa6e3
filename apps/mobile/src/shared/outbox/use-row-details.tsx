import type { ReactNode } from "react";
import { useSelector } from "react-redux";

import { Text } from "@/shared/ui/text";

import type { SyncState } from "./edit";
import { selectIsDelayed } from "./outbox-slice";
import { t } from "./translator";

/**
 * Returns a row's subtitle: `details`, or `syncState` while the row's edit is refused or delayed.
 * An edit that is being sent shows `details`, so that the row does not flicker.
 */
export function useRowDetails(details: string, syncState: SyncState = "sent"): ReactNode {
  const isDelayed = useSelector(selectIsDelayed);
  if (syncState === "sent" || (syncState === "pending" && !isDelayed)) return details;
  return (
    <Text color={syncState === "refused" ? "error" : "accent"} variant="captionStrong">
      {t(syncState)}
    </Text>
  );
}
