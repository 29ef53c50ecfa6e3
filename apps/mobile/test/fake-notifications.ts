/** `reminders` holds the scheduled reminders by id. `tapNotification(path)` acts as the user. */
export function createFakeNotifications({ permission = "granted", deviceToken = null } = {}) {
  const reminders = new Map();
  const tapListeners = new Set();
  return {
    reminders,
    tapNotification: (path) => tapListeners.forEach((listener) => listener(path)),
    getPermission: async () => permission,
    requestPermission: jest.fn(async () => (permission = "granted")),
    openSystemSettings: jest.fn(async () => {}),
    getDeviceToken: async () => deviceToken,
    showNotification: jest.fn(async () => {}),
    scheduleReminder: async (reminder) => reminders.set(reminder.id, reminder),
    listReminderIds: async () => [...reminders.keys()],
    cancelReminder: async (id) => reminders.delete(id),
    watchTaps: (listener) => {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
    resetDevice: async () => reminders.clear(),
  };
}
