import type { ReactNode } from "react";

import { Text } from "./text";

/** The line under a field: its error, or else its hint. */
export function FieldMessage({ error, hint }: { error?: string; hint?: string }): ReactNode {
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
