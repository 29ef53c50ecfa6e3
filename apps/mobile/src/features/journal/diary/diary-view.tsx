import { router } from "expo-router";
import { useState, type ReactNode } from "react";

import { Button } from "@/shared/ui/button";
import { EmptyState } from "@/shared/ui/empty-state";
import { ScrollContent } from "@/shared/ui/scroll-content";

import { t } from "../translator";
import { listEntries, useRecentEntries } from "../use-recent-entries";
import { CalendarDiary } from "./calendar-diary";
import { DiarySearch } from "./diary-search";

export function DiaryView(): ReactNode {
  const [isSearching, setIsSearching] = useState(false);
  const recentQuery = useRecentEntries();

  if (recentQuery.currentData && listEntries(recentQuery).length === 0) {
    return (
      <ScrollContent onRefresh={recentQuery.refetch}>
        <EmptyState
          action={{ label: t("log_film"), onPress: () => router.navigate("/log") }}
          illustration="ticket"
          message={t("empty_message")}
          title={t("empty_title")}
        />
        <Button
          isCompact
          label={t("import")}
          onPress={() => router.navigate("/imports")}
          variant="text"
        />
      </ScrollContent>
    );
  }
  if (isSearching) return <DiarySearch onClose={() => setIsSearching(false)} />;
  return <CalendarDiary onSearch={() => setIsSearching(true)} />;
}
