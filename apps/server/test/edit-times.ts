/** Returns a past timestamp. A higher `minute` is later. */
export function getEditTime(minute) {
  return new Date(Date.UTC(2024, 5, 1, 12, minute)).toISOString();
}
