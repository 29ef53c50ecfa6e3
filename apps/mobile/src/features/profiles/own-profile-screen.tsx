import type { ReactNode } from "react";

import { signOut } from "@/features/auth/sign-out";
import { Avatar } from "@/features/users/avatar";
import { useRuntime } from "@/shared/runtime/runtime";
import { useCurrentUser } from "@/shared/session/use-current-user";
import { Button } from "@/shared/ui/button";
import { ListRow } from "@/shared/ui/list-row";
import { ScrollContent } from "@/shared/ui/scroll-content";
import { TabScreen } from "@/shared/ui/tab-screen";

import { t } from "./translator";

export function OwnProfileScreen(): ReactNode {
  const runtime = useRuntime();
  const user = useCurrentUser();
  return (
    <TabScreen title={t("title")}>
      <ScrollContent>
        <ListRow
          leading={<Avatar user={user} />}
          subtitle={`@${user.handle}`}
          title={user.displayName}
        />
        <Button label={t("sign_out")} onPress={() => signOut(runtime)} variant="secondary" />
      </ScrollContent>
    </TabScreen>
  );
}
