import type { ActivityVerb } from "@draftinee/contract/activity";
import type { UserSummary } from "@draftinee/contract/users";
import { minTouchSize, space } from "@draftinee/design-tokens";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Avatar } from "@/features/users/avatar";
import { formatAge } from "@/shared/i18n/format-age";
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
    <Touchable onPress={() => router.push(`/users/${user.id}`)} style={styles.byline}>
      <Avatar size={26} user={user} />
      <Text color="textSecondary" style={styles.text} variant="caption">
        <Text variant="captionStrong">{user.displayName}</Text>
        {verb && ` ${t(`verb_${verb}`)}`}
        {` · ${formatAge(createdAt)}`}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  byline: { alignItems: "center", flexDirection: "row", gap: space[2], minHeight: minTouchSize },
  text: { flexShrink: 1 },
});
