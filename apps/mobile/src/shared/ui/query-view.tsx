import type { ReactNode } from "react";

import { isRefusal } from "@/shared/api/api-error";

import { ErrorState } from "./error-state";
import { ScrollContent } from "./scroll-content";
import { Skeleton } from "./skeleton";

export type QueryResult<Data> = {
  /** The latest data, possibly for the previous argument. */
  data?: Data;
  /** The data for the current argument. */
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
};

type Props<Data> = { query: QueryResult<Data>; children?: (data: Data) => ReactNode };

/**
 * Renders a query's data, its skeleton or its error. Cached data stays on screen through an
 * outage, but not after a refusal, which means that it is deleted or no longer accessible.
 */
export function QueryView<Data>({ query, children }: Props<Data>): ReactNode {
  const { data, currentData, error, isFetching, refetch } = query;
  if (error && !isFetching && (currentData === undefined || isRefusal(error))) {
    return (
      <ScrollContent>
        <ErrorState error={error} onRetry={refetch} />
      </ScrollContent>
    );
  }
  return data === undefined ? <Skeleton /> : children?.(data);
}
