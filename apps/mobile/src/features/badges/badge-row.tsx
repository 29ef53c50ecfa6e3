import type { Badge } from "@draftinee/contract/badges";
import { radius } from "@draftinee/design-tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { formatDate, joinDetails } from "@/shared/i18n/format";
import { useColors } from "@/shared/theme/theme";
import { Icon } from "@/shared/ui/icon";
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
  const colors = useColors();
  return (
    <ListRow
      leading={
        <View
          style={[styles.icon, { backgroundColor: colors.surface, borderColor: colors.rating }]}
        >
          <Icon color="rating" name={ICONS_BY_KIND[badge.kind]} />
        </View>
      }
      subtitle={joinDetails(badge.detail, formatDate(badge.earnedAt))}
      title={t(badge.kind)}
    />
  );
}

const styles = StyleSheet.create({
  icon: {
    alignItems: "center",
    borderRadius: radius.pill,
    borderWidth: 1,
    height: 40,
    justifyContent: "center",
    width: 40,
  },
});
