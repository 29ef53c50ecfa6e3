import type { League } from "@draftinee/contract/leagues";
import type { ReactNode } from "react";

import { formatDateTime } from "@/shared/i18n/format";
import { useCurrentUser } from "@/shared/session/use-current-user";
import { Notice } from "@/shared/ui/notice";

import { t } from "./translator";

export function StartFailureNotice({ league }: { league: League }): ReactNode {
  const isCommissioner = useCurrentUser().id === league.commissionerId;
  if (!league.startFailure) return null;

  const cause = t(`start_failed_${league.startFailure}`, {
    draftAt: formatDateTime(league.draftAt),
  });
  const remedy = t(isCommissioner ? `remedy_${league.startFailure}` : "remedy_member");
  return <Notice message={`${cause} ${remedy}`} title={t("start_failed_title")} />;
}
