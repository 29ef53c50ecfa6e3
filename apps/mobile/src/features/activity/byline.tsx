import type { ActivityVerb } from "@draftinee/contract/activity";
import type { UserSummary } from "@draftinee/contract/users";
import { minTouchSize, space } from "@draftinee/design-tokens";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Avatar } from "@/features/users/avatar";
import { Age } from "@/shared/ui/age";
import { Text } from "@/shared/ui/text";
import { Touchable } from "@/shared/ui/touchable";

import { t } from "./translator";

export type BylineProps = {
  user: UserSummary;
  verb?: ActivityVerb | "rewatched";
  createdAt: string;
};

/** "Priya reviewed · 2h". It opens the author's profile. */
export function Byline({ user, verb, createdAt }: BylineProps): ReactNode {
  return (
    <Touchable onPress={() => router.navigate(`/users/${user.id}`)} style={styles.byline}>
      <Avatar size={26} user={user} />
      <View style={styles.text}>
        <Text numberOfLines={1} style={styles.name} variant="captionStrong">
          {user.displayName}
        </Text>
        <Text color="textSecondary" variant="caption">
          {verb && `${t(`verb_${verb}`)} · `}
          <Age timestamp={createdAt} />
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  byline: { alignItems: "center", flexDirection: "row", gap: space[2], minHeight: minTouchSize },
  text: { columnGap: space[1], flex: 1, flexDirection: "row", flexWrap: "wrap" },
  name: { maxWidth: "100%" },
});
