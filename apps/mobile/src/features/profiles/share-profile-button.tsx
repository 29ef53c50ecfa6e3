import { buildShareUrl } from "@draftinee/domain/links";
import type { ReactNode } from "react";

import { useServices } from "@/shared/runtime/runtime";
import { IconButton } from "@/shared/ui/icon-button";

import { t } from "./translator";

export function ShareProfileButton({ userId }: { userId: string }): ReactNode {
  const { apiUrl, shareText } = useServices();
  return (
    <IconButton
      icon="share"
      label={t("share_profile")}
      onPress={() => shareText(buildShareUrl(apiUrl, "users", userId))}
    />
  );
}
