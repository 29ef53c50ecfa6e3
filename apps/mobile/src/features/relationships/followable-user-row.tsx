import { space } from "@draftinee/design-tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { UserRow } from "@/features/users/user-row";

import { FollowButton, type FollowButtonProps } from "./follow-button";

type Props = FollowButtonProps & { subtitle?: string };

export function FollowableUserRow({ user, onToggleFollow, ...overrides }: Props): ReactNode {
  return (
    <UserRow
      actions={
        // The key resets the button's state when the list recycles the row.
        <View key={user.id} style={styles.button}>
          <FollowButton onToggleFollow={onToggleFollow} user={user} />
        </View>
      }
      user={user}
      {...overrides}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginLeft: space[2] },
});
