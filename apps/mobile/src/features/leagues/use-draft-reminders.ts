import type { LeagueSummary } from "@draftinee/contract/leagues";
import { DRAFT_REMINDER_LEAD_MINUTES } from "@draftinee/domain/notifications";
import { subMinutes } from "date-fns/subMinutes";

import { useNotificationPermission } from "@/features/notifications/use-notification-permission";
import { useReminders } from "@/features/notifications/use-reminders";
import {
  useGetNotificationSettingsQuery,
  useListLeaguesPagesInfiniteQuery,
} from "@/shared/api/generated-api";
import type { Reminder } from "@/shared/services/notification-service";

import { t } from "./translator";

function buildReminder({ id, name, draftAt }: LeagueSummary): Reminder {
  return {
    id,
    title: t("reminder_title", { count: DRAFT_REMINDER_LEAD_MINUTES }),
    body: t("reminder_body", { name }),
    path: `/leagues/${id}/draft`,
    at: subMinutes(draftAt, DRAFT_REMINDER_LEAD_MINUTES),
  };
}

/** Asks for notification permission once the user has a league, and schedules draft reminders. */
export function useDraftReminders(): void {
  const leagues = useListLeaguesPagesInfiniteQuery({}).data?.pages.flatMap((page) => page.items);
  const isDisabled = useGetNotificationSettingsQuery().data?.disabledKinds.includes("draft");
  const reminders = leagues?.filter((league) => league.state === "setup").map(buildReminder);

  useNotificationPermission(Boolean(leagues?.length));
  useReminders("drafts", isDisabled ? [] : reminders);
}
