import type { Badge } from "@draftinee/contract/badges";
import type { ReactNode } from "react";

import { formatDate, joinDetails } from "@/shared/i18n/format";
import { IconAvatar } from "@/shared/ui/icon-avatar";
import type { IconName } from "@/shared/ui/icon-symbols";
import { ListRow } from "@/shared/ui/list-row";

import { t } from "./translator";

const ICONS_BY_KIND: Record<Badge["kind"], IconName> = {
  league_champion: "trophy",
  sharp_eye: "eye",
  perfect_ballot: "star",
  pool_champion: "medal",
};

export function BadgeRow({ badge }: { badge: Badge }): ReactNode {
  return (
    <ListRow
      leading={<IconAvatar color="rating" icon={ICONS_BY_KIND[badge.kind]} />}
      subtitle={joinDetails(badge.detail, formatDate(badge.earnedAt))}
      title={t(badge.kind)}
    />
  );
}
