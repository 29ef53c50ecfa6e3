import type { ActivityKey } from "@draftinee/contract/activity";

/** Returns the `subjectId` of the like and reply notifications about an object. */
export function getNotificationSubjectId({ verb, objectId }: ActivityKey): string {
  return `${verb}:${objectId}`;
}
