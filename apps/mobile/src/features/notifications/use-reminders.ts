import { useEffect, useEffectEvent } from "react";
import { useSelector } from "react-redux";

import { useServices } from "@/shared/runtime/runtime";
import type { Reminder } from "@/shared/services/notification-service";

import { selectPermission } from "./permission-slice";

/**
 * Keeps the phone's scheduled reminders of `group` equal to the future ones in `reminders`.
 * Undefined, as while the source is loading or offline, leaves the scheduled ones alone.
 */
export function useReminders(group: string, reminders: Reminder[] | undefined): void {
  const { notifications } = useServices();
  const isPermitted = useSelector(selectPermission) === "granted";
  const remindersKey = JSON.stringify(reminders);

  const replaceReminders = useEffectEvent((scheduledIds: string[]) => {
    const idPrefix = `${group}:`;
    const futureReminders = (reminders ?? [])
      .filter(({ at }) => at.getTime() > Date.now())
      .map((reminder) => ({ ...reminder, id: idPrefix + reminder.id }));
    const staleIds = scheduledIds.filter(
      (id) => id.startsWith(idPrefix) && !futureReminders.some((reminder) => reminder.id === id),
    );
    for (const id of staleIds) void notifications.cancelReminder(id);
    for (const reminder of futureReminders) void notifications.scheduleReminder(reminder);
  });

  useEffect(() => {
    if (!isPermitted || !remindersKey) return undefined;
    let isCurrent = true;
    void notifications.listReminderIds().then((ids) => isCurrent && replaceReminders(ids));
    return () => {
      isCurrent = false;
    };
  }, [group, isPermitted, notifications, remindersKey]);
}
