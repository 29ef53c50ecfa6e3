import type { Profile } from "@draftinee/contract/profiles";
import { space } from "@draftinee/design-tokens";
import { isEarned } from "@draftinee/domain/achievements";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { SharedValue } from "react-native-reanimated";
import { useSelector } from "react-redux";

import { BadgeRow } from "@/features/badges/badge-row";
import { StatTotals } from "@/features/journal/stats/stat-totals";
import { selectIsOffline } from "@/shared/api/connectivity-slice";
import { useCurrentUser } from "@/shared/session/use-current-user";
import { RoundAction } from "@/shared/ui/round-action";
import { ScrollContent } from "@/shared/ui/scroll-content";
import { Section } from "@/shared/ui/section";

import { AchievementSection } from "./achievement-section";
import { ACTIVITY_VIEWS } from "./activity-views";
import { MemberButtons } from "./member-buttons";
import { RecentViewings, TopMovies } from "./poster-sections";
import { ProfileHeading } from "./profile-heading";
import { t } from "./translator";

type Props = {
  profile: Profile;
  /** Receives the scroll position, which `BannerBackdrop` follows. */
  scrollOffset: SharedValue<number>;
  onRefresh: () => unknown;
};

export function ProfileView({ profile, scrollOffset, onRefresh }: Props): ReactNode {
  const { id, badges, achievements } = profile;
  const isOwn = useCurrentUser().id === id;
  const isOffline = useSelector(selectIsOffline);

  return (
    <ScrollContent onRefresh={onRefresh} scrollOffset={scrollOffset}>
      <ProfileHeading profile={profile} />
      {!isOwn && <MemberButtons profile={profile} />}
      <StatTotals stats={profile.stats} />
      <TopMovies isEditable={isOwn && !isOffline} movies={profile.topMovies} />
      <View style={styles.links}>
        {ACTIVITY_VIEWS.map(({ value, label, icon }) => (
          <RoundAction
            icon={icon}
            key={value}
            label={label}
            onPress={() => router.navigate(`/users/${id}/activity?view=${value}`)}
          />
        ))}
      </View>
      {!isOwn && <RecentViewings viewings={profile.recentViewings} />}
      {badges.length > 0 && (
        <Section title={t("badges")}>
          {badges.map((badge) => (
            <BadgeRow badge={badge} key={badge.id} />
          ))}
        </Section>
      )}
      <AchievementSection achievements={achievements.filter(isEarned)} title={t("achievements")} />
      {isOwn && (
        <AchievementSection
          achievements={achievements.filter((achievement) => !isEarned(achievement))}
          title={t("next_achievements")}
        />
      )}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: "row", justifyContent: "space-around", paddingTop: space[2] },
});
