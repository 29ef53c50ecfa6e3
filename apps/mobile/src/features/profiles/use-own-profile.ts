import type { Profile } from "@draftinee/contract/profiles";

import { useGetProfileQuery } from "@/shared/api/generated-api";
import { useOfflineQuery } from "@/shared/outbox/use-offline-query";
import { useCurrentUser } from "@/shared/session/use-current-user";
import type { QueryResult } from "@/shared/ui/query-view";

/** Supplies the copy saved on the phone while the API is unreachable. */
export function useOwnProfile(): QueryResult<Profile> {
  const profileQuery = useGetProfileQuery({ id: useCurrentUser().id });
  return useOfflineQuery("own-profile", profileQuery, { isPinned: true });
}
