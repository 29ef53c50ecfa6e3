import type { FollowableUser } from "@draftinee/contract/relationships";
import { space } from "@draftinee/design-tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { UserRow } from "@/features/users/user-row";

import { FollowButton } from "./follow-button";

export function FollowableUserRow({ user }: { user: FollowableUser }): ReactNode {
  return (
    <UserRow
      actions={
        // The key resets the button's busy state when the list recycles the row.
        <View key={user.id} style={styles.button}>
          <FollowButton isFollowing={user.isFollowing} userId={user.id} />
        </View>
      }
      user={user}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginLeft: space[2] },
});
