import type { Page } from "@draftinee/contract/common";
import { space } from "@draftinee/design-tokens";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { ActivityIndicator } from "react-native-paper";

import { t } from "@/shared/i18n/translator";

import { Button } from "./button";
import { QueryView, type QueryResult } from "./query-view";
import { VirtualList, type VirtualListProps } from "./virtual-list";

/** The result of a generated `use…PagesInfiniteQuery` hook. */
export type PagedQuery<Item> = QueryResult<{ pages: Page<Item>[] }> & {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => unknown;
};

/** Inferring the item from a hook's result depends on the order in which tsc checks files. */
type QueryItem<Query extends PagedQuery<unknown>> = NonNullable<
  Query["data"]
>["pages"][number]["items"][number];

type Props<Query extends PagedQuery<unknown>> = Omit<VirtualListProps<QueryItem<Query>>, "data"> & {
  query: Query;
};

export function NextPageStatus({ query }: { query: PagedQuery<unknown> }): ReactNode {
  if (query.isFetchingNextPage)
    return <ActivityIndicator aria-label={t("loading")} style={styles.status} />;
  if (!query.isFetchNextPageError) return null;
  return (
    <Button label={t("retry")} onPress={query.fetchNextPage} style={styles.status} variant="text" />
  );
}

export function loadNextPage(query: PagedQuery<unknown>): void {
  if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
}

/** A virtualized list that loads the next page near its end. */
export function PagedList<Query extends PagedQuery<unknown>>({
  query,
  ...props
}: Props<Query>): ReactNode {
  return (
    <QueryView query={query}>
      {({ pages }) => (
        <VirtualList
          data={pages.flatMap((page) => page.items)}
          ListFooterComponent={<NextPageStatus query={query} />}
          onEndReached={() => loadNextPage(query)}
          onRefresh={query.refetch}
          {...props}
        />
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  status: { padding: space[4] },
});
