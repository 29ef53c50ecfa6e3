import { router } from "expo-router";
import type { ReactNode } from "react";

import { useListPoolsPagesInfiniteQuery } from "@/shared/api/generated-api";
import { Button } from "@/shared/ui/button";
import { EmptyState } from "@/shared/ui/empty-state";
import { PagedList } from "@/shared/ui/paged-list";
import { TabFooter } from "@/shared/ui/tab-footer";

import { PoolRow } from "./pool-row";
import { t } from "./translator";

export function PoolList(): ReactNode {
  const poolsQuery = useListPoolsPagesInfiniteQuery({});
  return (
    <>
      <PagedList
        keyExtractor={(pool) => pool.id}
        ListEmptyComponent={
          <EmptyState illustration="trophy" message={t("empty_message")} title={t("empty_title")} />
        }
        query={poolsQuery}
        renderItem={({ item }) => <PoolRow pool={item} />}
      />
      <TabFooter>
        <Button
          label={t("join_by_code")}
          onPress={() => router.navigate("/pools/join")}
          variant="secondary"
        />
        <Button label={t("create")} onPress={() => router.navigate("/pools/new")} />
      </TabFooter>
    </>
  );
}
