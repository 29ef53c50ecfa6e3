import type { LeagueHome, RosterEntry } from "@draftinee/contract/season";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { PointsFigure } from "@/features/leagues/points-figure";
import { Button } from "@/shared/ui/button";
import { Section } from "@/shared/ui/section";
import { Text } from "@/shared/ui/text";

import { ActivityRow } from "../activity/activity-row";
import { t } from "../translator";
import { SeasonChart } from "./season-chart";
import { TeamRow } from "./team-row";

type Props = { home: LeagueHome; onOpenRoster: (userId: string) => void };

/** `entries` are ordered by points. */
function describeBestMovie(entries: RosterEntry[], userId: string): string {
  const best = entries.find((entry) => entry.userId === userId && entry.movie.aggregate !== null);
  return best ? t("best_movie", { title: best.movie.title }) : t("no_scores");
}

export function StandingsTab({ home, onOpenRoster }: Props): ReactNode {
  const { league, rosterEntries, history, activity } = home;
  return (
    <>
      <View>
        {league.members.map((member) => (
          <TeamRow
            key={member.userId}
            member={member}
            onPress={() => onOpenRoster(member.userId)}
            position={member.rank}
            positionColor={member.rank === 1 ? "rating" : undefined}
            subtitle={describeBestMovie(rosterEntries, member.userId)}
            trailing={<PointsFigure dailyChange={member.dailyChange} points={member.points} />}
          />
        ))}
      </View>
      {league.state === "complete" && history.length > 1 && (
        <Section title={t("final_chart")}>
          <SeasonChart home={home} />
        </Section>
      )}
      <Section title={t("activity")}>
        {activity.items.length === 0 && (
          <Text color="textSecondary">{t("activity_empty_message")}</Text>
        )}
        {activity.items.map((item) => (
          <ActivityRow activity={item} home={home} key={item.id} />
        ))}
      </Section>
      {activity.nextCursor !== null && (
        <Button
          label={t("see_all_activity")}
          onPress={() => router.navigate(`/leagues/${league.id}/activity`)}
          variant="text"
        />
      )}
    </>
  );
}
