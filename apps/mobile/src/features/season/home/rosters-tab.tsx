import type { LeagueHome, RosterEntry } from "@draftinee/contract/season";
import { space } from "@draftinee/design-tokens";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { PointsFigure } from "@/features/leagues/points-figure";
import { MovieRow } from "@/features/movies/movie-row";
import { ManagerPicker } from "@/features/trades/manager-picker";
import { formatDate, formatIsoDate, joinDetails } from "@/shared/i18n/format";
import { useCurrentUser } from "@/shared/session/use-current-user";
import { Button } from "@/shared/ui/button";
import { Section } from "@/shared/ui/section";

import { t } from "../translator";

const GROUPS = ["delayed", "released", "upcoming"] as const;

function getGroup({ isDelayed, movie }: RosterEntry): (typeof GROUPS)[number] {
  if (isDelayed) return "delayed";
  return movie.releaseDate && movie.releaseDate <= formatIsoDate(new Date())
    ? "released"
    : "upcoming";
}

function describeRelease({ isDelayed, movie }: RosterEntry): string {
  if (!movie.releaseDate) return t("no_release_date");
  const date = formatDate(movie.releaseDate);
  return isDelayed ? t("moved_to", { date }) : joinDetails(date, movie.directorNames[0]);
}

function RosterRow({ entry, leagueId }: { entry: RosterEntry; leagueId: string }): ReactNode {
  const { movie, dailyChange } = entry;
  const canReplace = useCurrentUser().id === entry.userId && entry.isDelayed;
  return (
    <MovieRow
      actions={
        canReplace && (
          <Button
            accessibilityLabel={t("replace_label", { title: movie.title })}
            isCompact
            label={t("replace")}
            onPress={() => router.navigate(`/leagues/${leagueId}/replace?movieId=${movie.id}`)}
            style={styles.action}
          />
        )
      }
      movie={movie}
      subtitle={describeRelease(entry)}
      trailing={!canReplace && <PointsFigure dailyChange={dailyChange} points={movie.aggregate} />}
    />
  );
}

type Props = { home: LeagueHome; managerId: string; onManagerChange: (managerId: string) => void };

export function RostersTab({
  home: { league, rosterEntries },
  managerId,
  onManagerChange,
}: Props): ReactNode {
  const roster = rosterEntries.filter((entry) => entry.userId === managerId);
  const sections = GROUPS.map((group) => ({
    group,
    entries: roster.filter((entry) => getGroup(entry) === group),
  }));
  return (
    <>
      <ManagerPicker
        label={t("roster_of")}
        managerId={managerId}
        managers={league.members}
        onChange={onManagerChange}
      />
      {sections
        .filter(({ entries }) => entries.length > 0)
        .map(({ group, entries }) => (
          <Section key={group} title={t(`group_${group}`)}>
            {entries.map((entry) => (
              <RosterRow entry={entry} key={entry.movie.id} leagueId={league.id} />
            ))}
          </Section>
        ))}
      <Button
        label={t("view_board")}
        onPress={() => router.navigate(`/leagues/${league.id}/draft`)}
        variant="text"
      />
    </>
  );
}

const styles = StyleSheet.create({
  action: { marginLeft: space[2] },
});
