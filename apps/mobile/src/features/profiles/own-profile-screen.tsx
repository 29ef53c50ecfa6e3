import { router, useFocusEffect } from "expo-router";
import { useCallback, type ReactNode } from "react";
import { useSharedValue } from "react-native-reanimated";
import { useSelector } from "react-redux";

import { selectIsOffline } from "@/shared/api/connectivity-slice";
import { useCurrentUser } from "@/shared/session/use-current-user";
import { IconButton } from "@/shared/ui/icon-button";
import { QueryView } from "@/shared/ui/query-view";
import { TabScreen } from "@/shared/ui/tab-screen";

import { BannerBackdrop } from "./banner";
import { ProfileView } from "./profile-view";
import { ShareProfileButton } from "./share-profile-button";
import { t } from "./translator";
import { useOwnProfile } from "./use-own-profile";

export function OwnProfileScreen(): ReactNode {
  const user = useCurrentUser();
  const isOffline = useSelector(selectIsOffline);
  const scrollOffset = useSharedValue(0);
  const profileQuery = useOwnProfile();
  const { refetch } = profileQuery;

  // The tab stays mounted, and league achievements change without invalidating the profile.
  useFocusEffect(useCallback(() => void refetch(), [refetch]));

  return (
    <TabScreen
      backdrop={<BannerBackdrop scrollOffset={scrollOffset} user={user} />}
      headerActions={
        <>
          <ShareProfileButton userId={user.id} />
          <IconButton
            icon="edit"
            isDisabled={isOffline}
            label={t("edit_profile")}
            onPress={() => router.navigate("/profile/edit")}
          />
          <IconButton
            icon="settings"
            label={t("settings")}
            onPress={() => router.navigate("/settings")}
          />
        </>
      }
    >
      <QueryView query={profileQuery}>
        {(profile) => (
          <ProfileView onRefresh={refetch} profile={profile} scrollOffset={scrollOffset} />
        )}
      </QueryView>
    </TabScreen>
  );
}
