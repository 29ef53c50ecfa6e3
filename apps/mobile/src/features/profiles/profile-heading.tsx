import type { Profile } from "@draftinee/contract/profiles";
import { minTouchSize, space, textStyles } from "@draftinee/design-tokens";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { joinDetails } from "@/shared/i18n/format";
import { Poster } from "@/shared/ui/poster";
import { PosterHeading } from "@/shared/ui/poster-heading";
import { Text } from "@/shared/ui/text";
import { Touchable } from "@/shared/ui/touchable";

import { t } from "./translator";

function FollowCount({
  count,
  unit,
  path,
}: {
  count: number;
  unit: string;
  path: string;
}): ReactNode {
  return (
    <Touchable onPress={() => router.navigate(path)} style={styles.count}>
      <Text color="textSecondary" variant="caption">
        <Text variant="captionStrong">{count.toLocaleString()}</Text> {unit}
      </Text>
    </Touchable>
  );
}

export function ProfileHeading({ profile }: { profile: Profile }): ReactNode {
  const { id, displayName, handle, photoUrl, logline, bio, followerCount } = profile;
  return (
    <>
      <PosterHeading
        poster={<Poster id={id} imageUrl={photoUrl} title={displayName} width={88} />}
        title={displayName}
      >
        <Text color="textSecondary" variant="caption">
          {joinDetails(`@${handle}`, profile.isFollower && t("follows_you"))}
        </Text>
        <View style={styles.counts}>
          <FollowCount
            count={followerCount}
            path={`/users/${id}/follows?view=followers`}
            unit={t("follower_unit", { count: followerCount })}
          />
          <FollowCount
            count={profile.followingCount}
            path={`/users/${id}/follows?view=following`}
            unit={t("following_unit")}
          />
        </View>
      </PosterHeading>
      {logline || bio ? (
        <View>
          {logline ? (
            <Text color="accent" variant="heading">
              {logline}
            </Text>
          ) : null}
          {bio ? <Text>{bio}</Text> : null}
        </View>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  counts: {
    columnGap: space[3],
    flexDirection: "row",
    flexWrap: "wrap",
    // The touch targets overlap their neighbors, so that the row takes the height of its text.
    marginVertical: (textStyles.body.lineHeight - minTouchSize) / 2,
  },
  count: { justifyContent: "center", minHeight: minTouchSize },
});
