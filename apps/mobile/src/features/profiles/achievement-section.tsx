import { radius } from "@draftinee/design-tokens";
import { isEarned, type Achievement, type AchievementKind } from "@draftinee/domain/achievements";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useColors } from "@/shared/theme/theme";
import { Icon } from "@/shared/ui/icon";
import type { IconName } from "@/shared/ui/icon-symbols";
import { ListRow } from "@/shared/ui/list-row";
import { Section } from "@/shared/ui/section";
import { Text } from "@/shared/ui/text";

import { t } from "./translator";

const ICONS_BY_KIND: Record<AchievementKind, IconName> = {
  first_film: "play",
  films_25: "film",
  films_100: "film",
  films_500: "film",
  first_review: "edit",
  reviews_25: "edit",
  first_draft: "clock",
  first_trade: "swap",
  seasons_3: "calendar",
};

function AchievementRow({ achievement }: { achievement: Achievement }): ReactNode {
  const { kind, progress, target } = achievement;
  return (
    <ListRow
      leading={
        <View style={[styles.icon, { backgroundColor: useColors().surface }]}>
          <Icon
            color={isEarned(achievement) ? "accent" : "textSecondary"}
            name={ICONS_BY_KIND[kind]}
          />
        </View>
      }
      subtitle={t(`${kind}_goal`, { target })}
      title={t(kind)}
      trailing={
        isEarned(achievement) ? (
          <Icon color="success" name="check" />
        ) : (
          <Text color="textSecondary" variant="figure">
            {t("progress", { progress, target })}
          </Text>
        )
      }
    />
  );
}

export function AchievementSection({
  title,
  achievements,
}: {
  title: string;
  achievements: Achievement[];
}): ReactNode {
  if (achievements.length === 0) return null;
  return (
    <Section title={title}>
      {achievements.map((achievement) => (
        <AchievementRow achievement={achievement} key={achievement.kind} />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  icon: { borderRadius: radius.pill, padding: 9 },
});
