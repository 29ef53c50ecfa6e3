import type { ReactNode } from "react";

import { EmptyState } from "@/shared/ui/empty-state";

import { t } from "./translator";

export function NoTrades({ isSeasonOver }: { isSeasonOver: boolean }): ReactNode {
  const key = isSeasonOver ? "history_closed" : "history_empty";
  return (
    <EmptyState illustration="ticket" message={t(`${key}_message`)} title={t(`${key}_title`)} />
  );
}
