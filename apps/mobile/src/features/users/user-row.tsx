import type { UserSummary } from "@draftinee/contract/users";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { ListRow, type ListRowProps } from "@/shared/ui/list-row";

import { Avatar } from "./avatar";

/** By default it shows the handle and opens the profile. A former member has neither. */
export function UserRow({
  user,
  ...overrides
}: { user: UserSummary } & Partial<ListRowProps>): ReactNode {
  return (
    <ListRow
      leading={<Avatar user={user} />}
      onPress={user.handle ? () => router.navigate(`/users/${user.id}`) : undefined}
      subtitle={user.handle && `@${user.handle}`}
      title={user.displayName}
      {...overrides}
    />
  );
}
