import { router } from "expo-router";
import type { ReactNode } from "react";

import { useListMemberJournalPagesInfiniteQuery } from "@/shared/api/generated-api";
import { listPageItems } from "@/shared/api/list-page-items";
import { joinDetails } from "@/shared/i18n/format";
import { EmptyState } from "@/shared/ui/empty-state";
import { PagedList } from "@/shared/ui/paged-list";

import { formatMonthYear } from "../format-journal";
import { isFirstOfMonth } from "../months";
import { t } from "../translator";
import { EntryRow } from "./entry-row";

export function MemberDiary({ userId }: { userId: string }): ReactNode {
  const entriesQuery = useListMemberJournalPagesInfiniteQuery({ id: userId });
  const entries = listPageItems(entriesQuery.data);
  return (
    <PagedList
      keyExtractor={(entry) => entry.id}
      ListEmptyComponent={
        <EmptyState
          illustration="ticket"
          message={t("member_empty_message")}
          title={t("member_empty_title")}
        />
      }
      query={entriesQuery}
      renderItem={({ item, index }) => (
        <EntryRow
          entry={item}
          heading={isFirstOfMonth(entries, index) ? formatMonthYear(item.watchedOn) : undefined}
          onPress={() =>
            router.navigate(item.reviewId ? `/reviews/${item.reviewId}` : `/movies/${item.movieId}`)
          }
          details={joinDetails(
            item.movie.year,
            item.rewatch && t("rewatch"),
            item.reviewId && t("reviewed"),
          )}
        />
      )}
    />
  );
}
