import type { ReactNode } from "react";

import { QueryView, type QueryResult } from "./query-view";
import { Screen } from "./screen";

type Props = { title: string; query: QueryResult<unknown> };

/** Shows the skeleton or the error of `query`, until a form has its initial values. */
export function QueryStatusScreen({ title, query }: Props): ReactNode {
  return (
    <Screen title={title}>
      <QueryView query={query} />
    </Screen>
  );
}
