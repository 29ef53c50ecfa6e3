import type { PoolSummary } from "@draftinee/contract/pools";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { useListPoolsPagesInfiniteQuery } from "@/shared/api/generated-api";
import { formatDateTime, formatOrdinal, joinDetails } from "@/shared/i18n/format";
import { Button } from "@/shared/ui/button";
import { EmptyState } from "@/shared/ui/empty-state";
import { ListRow } from "@/shared/ui/list-row";
import { PagedList } from "@/shared/ui/paged-list";
import { Poster } from "@/shared/ui/poster";
import { TabFooter } from "@/shared/ui/tab-footer";
import { Text } from "@/shared/ui/text";

import { t } from "./translator";

function PoolRow({ pool }: { pool: PoolSummary }): ReactNode {
  const { id, name, state, finalRank } = pool;
  const isLive = state === "locked" || state === "scoring";
  const isBallotDue = state === "open" && pool.ballotStatus !== "complete";
  return (
    <ListRow
      leading={<Poster id={id} imageUrl={null} title={name} width={38} />}
      onPress={() => router.navigate(`/pools/${id}`)}
      subtitle={joinDetails(
        state === "open"
          ? t("locks_at", { lockAt: formatDateTime(pool.lockAt) })
          : t("player_count", { count: pool.playerCount }),
        finalRank && t("finished_rank", { rank: formatOrdinal(finalRank) }),
      )}
      title={name}
      trailing={
        (isLive || isBallotDue) && (
          <Text color="accent" maxFontSizeMultiplier={1.3} variant="label">
            {t(isLive ? "live" : "ballot_due")}
          </Text>
        )
      }
    />
  );
}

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
