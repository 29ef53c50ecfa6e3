import type { LeagueMember } from "@draftinee/contract/leagues";
import type { ColorName } from "@draftinee/design-tokens";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Avatar } from "@/features/users/avatar";
import { UserRow } from "@/features/users/user-row";
import { useCurrentUser } from "@/shared/session/use-current-user";
import type { ListRowProps } from "@/shared/ui/list-row";
import { Text } from "@/shared/ui/text";

import { t } from "../translator";

type Props = Partial<ListRowProps> & {
  member: LeagueMember;
  /** A rank or a draft slot. */
  position: number;
  positionColor?: ColorName;
};

export function TeamRow({
  member: { user },
  position,
  positionColor = "textSecondary",
  ...overrides
}: Props): ReactNode {
  const isCurrentUser = useCurrentUser().id === user.id;
  return (
    <UserRow
      leading={
        <>
          <Text color={positionColor} style={styles.position} variant="figure">
            {position}
          </Text>
          <Avatar user={user} />
        </>
      }
      title={isCurrentUser ? t("you") : user.displayName}
      titleColor={isCurrentUser ? "accent" : undefined}
      user={user}
      {...overrides}
    />
  );
}

const styles = StyleSheet.create({
  position: { minWidth: 20 },
});
