import { subHours } from "date-fns/subHours";

import { useNotificationPermission } from "@/features/notifications/use-notification-permission";
import { useReminders } from "@/features/notifications/use-reminders";
import { useListPoolsPagesInfiniteQuery } from "@/shared/api/generated-api";

import { t } from "./translator";

/** Schedules a local notification an hour before each open pool locks. */
export function LockReminders(): null {
  const openPools = useListPoolsPagesInfiniteQuery({})
    .data?.pages.flatMap((page) => page.items)
    .filter((pool) => pool.state === "open");

  useNotificationPermission(Boolean(openPools?.length));
  useReminders(
    "pools",
    openPools?.map((pool) => ({
      id: pool.id,
      title: t("reminder_title", { pool: pool.name }),
      body: t(pool.ballotStatus === "complete" ? "reminder_finished" : "reminder_unfinished"),
      path: `/pools/${pool.id}`,
      at: subHours(pool.lockAt, 1),
    })),
  );
  return null;
}
