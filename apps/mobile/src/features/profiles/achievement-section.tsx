import { isEarned, type Achievement, type AchievementKind } from "@draftinee/domain/achievements";
import type { ReactNode } from "react";

import { Icon } from "@/shared/ui/icon";
import { IconAvatar } from "@/shared/ui/icon-avatar";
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
      leading={<IconAvatar icon={ICONS_BY_KIND[kind]} />}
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
