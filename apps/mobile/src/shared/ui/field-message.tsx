import type { ReactNode } from "react";

import { useAnnouncement } from "@/shared/hooks/use-announcement";

import { Text } from "./text";

/** The line under a field: its error, or else its hint. */
export function FieldMessage({ error, hint }: { error?: string; hint?: string }): ReactNode {
  useAnnouncement(error);
  if (error)
    return (
      <Text color="error" role="alert" variant="caption">
        {error}
      </Text>
    );
  return hint ? (
    <Text color="textSecondary" variant="caption">
      {hint}
    </Text>
  ) : null;
}
