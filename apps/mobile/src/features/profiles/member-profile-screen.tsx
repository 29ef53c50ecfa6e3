import type { ReactNode } from "react";
import { useSharedValue } from "react-native-reanimated";

import { useBlockAction } from "@/features/relationships/use-block-action";
import { isRefusal, type ApiError } from "@/shared/api/api-error";
import { useGetProfileQuery, useUnblockUserMutation } from "@/shared/api/generated-api";
import { useRouteId } from "@/shared/hooks/use-route-id";
import { openReport } from "@/shared/navigation/open-report";
import { useCurrentUser } from "@/shared/session/use-current-user";
import { MenuButton, type MenuAction } from "@/shared/ui/action-menu";
import { EmptyState } from "@/shared/ui/empty-state";
import { QueryView } from "@/shared/ui/query-view";
import { Screen } from "@/shared/ui/screen";
import { ScrollContent } from "@/shared/ui/scroll-content";

import { BannerBackdrop } from "./banner";
import { ProfileView } from "./profile-view";
import { ShareProfileButton } from "./share-profile-button";
import { t } from "./translator";

/** The status with which the server refuses the profile of a member whom the viewer has blocked. */
const BLOCKED_BY_VIEWER_STATUS = 403;

type MenuProps = { userId: string; displayName?: string; isBlocked?: boolean };

function SafetyMenu({ userId, displayName = t("this_member"), isBlocked }: MenuProps): ReactNode {
  const blockAction = useBlockAction({ id: userId, displayName });
  const reportAction: MenuAction = {
    label: t("report"),
    icon: "flag",
    onPress: () => openReport("user", userId),
  };
  return (
    <MenuButton
      actions={isBlocked ? [reportAction] : [reportAction, blockAction]}
      title={t("more")}
    />
  );
}

/** Keeps the menu, so that a member cannot avoid a block or a report by blocking first. */
function RefusedProfileScreen({
  userId,
  refusal,
}: {
  userId: string;
  refusal: ApiError;
}): ReactNode {
  const [unblockUser] = useUnblockUserMutation();
  const isBlocked = refusal.status === BLOCKED_BY_VIEWER_STATUS;
  const unblockAction = {
    label: t("unblock"),
    onPress: () => unblockUser({ id: userId }).unwrap(),
  };
  return (
    <Screen headerActions={<SafetyMenu isBlocked={isBlocked} userId={userId} />}>
      <ScrollContent>
        <EmptyState
          action={isBlocked ? unblockAction : undefined}
          illustration="seats"
          message={t(isBlocked ? "blocked_message" : "unavailable_message")}
          title={refusal.message}
        />
      </ScrollContent>
    </Screen>
  );
}

export function MemberProfileScreen(): ReactNode {
  const userId = useRouteId();
  const isOwn = useCurrentUser().id === userId;
  const scrollOffset = useSharedValue(0);
  const profileQuery = useGetProfileQuery({ id: userId });
  const { data: member, error, refetch } = profileQuery;
  if (isRefusal(error)) return <RefusedProfileScreen refusal={error} userId={userId} />;

  return (
    <Screen
      backdrop={member && <BannerBackdrop scrollOffset={scrollOffset} user={member} />}
      headerActions={
        <>
          <ShareProfileButton userId={userId} />
          {!isOwn && <SafetyMenu displayName={member?.displayName} userId={userId} />}
        </>
      }
    >
      <QueryView query={profileQuery}>
        {(profile) => (
          <ProfileView onRefresh={refetch} profile={profile} scrollOffset={scrollOffset} />
        )}
      </QueryView>
    </Screen>
  );
}
