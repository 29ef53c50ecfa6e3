import type { PoolSummary } from "@draftinee/contract/pools";
import { subHours } from "date-fns/subHours";

import { useNotificationPermission } from "@/features/notifications/use-notification-permission";
import { useReminders } from "@/features/notifications/use-reminders";
import {
  useGetNotificationSettingsQuery,
  useListPoolsPagesInfiniteQuery,
} from "@/shared/api/generated-api";
import type { Reminder } from "@/shared/services/notification-service";

import { t } from "../translator";

function buildReminder({ id, name, lockAt, ballotStatus }: PoolSummary): Reminder {
  return {
    id,
    title: t("reminder_title", { pool: name }),
    body: t(ballotStatus === "complete" ? "reminder_finished" : "reminder_unfinished"),
    path: `/pools/${id}`,
    at: subHours(lockAt, 1),
  };
}

/** Schedules a local notification an hour before each open pool locks. */
export function useLockReminders(): void {
  const isDisabled = useGetNotificationSettingsQuery().data?.disabledKinds.includes("pool");
  const openPools = useListPoolsPagesInfiniteQuery({})
    .data?.pages.flatMap((page) => page.items)
    .filter((pool) => pool.state === "open");

  useNotificationPermission(Boolean(openPools?.length));
  useReminders("pools", isDisabled ? [] : openPools?.map(buildReminder));
}
