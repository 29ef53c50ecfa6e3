/** Returns the items on the first page of the collection at `path`. */
export async function listItems(user, path) {
  return (await user.get(path)).body.items;
}

/** Without `kind`, returns the notifications of every kind. */
export async function listNotifications(user, kind?) {
  const notifications = await listItems(user, "/notifications");
  return notifications.filter((notification) => !kind || notification.kind === kind);
}

export async function listNotificationTitles(user, kind) {
  return (await listNotifications(user, kind)).map((notification) => notification.title);
}
