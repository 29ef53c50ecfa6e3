import type { ReactNode } from "react";

import { Text } from "./text";

/** TMDB's terms prescribe this wording, so it is not in a translation catalog. */
const TMDB_NOTICE =
  "This application uses TMDB and the TMDB APIs but is not endorsed, certified, or otherwise approved by TMDB.";

export function TmdbNotice(): ReactNode {
  return (
    <Text color="textSecondary" variant="caption">
      {TMDB_NOTICE}
    </Text>
  );
}
