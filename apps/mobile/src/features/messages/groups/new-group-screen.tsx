import { router } from "expo-router";
import type { ReactNode } from "react";

import { useCurrentUser } from "@/shared/session/use-current-user";
import { Screen } from "@/shared/ui/screen";

import { t } from "../translator";
import { MemberPicker } from "./member-picker";

export function NewGroupScreen(): ReactNode {
  const { id: viewerId } = useCurrentUser();
  return (
    <Screen title={t("new_group")}>
      <MemberPicker
        memberIds={[viewerId]}
        onSubmit={(userIds) =>
          router.navigate(`/conversations/name-group?userIds=${userIds.join(",")}`)
        }
        submitLabel={t("continue")}
      />
    </Screen>
  );
}
