import { TMDB_NOTICE } from "@draftinee/domain/tmdb-notice";
import type { ReactNode } from "react";

import { Text } from "./text";

export function TmdbNotice(): ReactNode {
  return (
    <Text color="textSecondary" variant="caption">
      {TMDB_NOTICE}
    </Text>
  );
}
