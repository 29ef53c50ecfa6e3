import type { League } from "@draftinee/contract/leagues";
import type { LeagueActivity, LeagueEvent } from "@draftinee/contract/season";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { MoviePoster } from "@/features/movies/movie-poster";
import { formatAge } from "@/shared/i18n/format-age";
import { Icon } from "@/shared/ui/icon";
import type { IconName } from "@/shared/ui/icon-symbols";
import { ListRow, type ListRowProps } from "@/shared/ui/list-row";
import { Text } from "@/shared/ui/text";

import { describeEvent } from "./describe-event";

function EventIcon({ name }: { name: IconName }): ReactNode {
  return (
    <View style={styles.icon}>
      <Icon color="accent" name={name} />
    </View>
  );
}

function getSubjectProps(event: LeagueEvent): Pick<ListRowProps, "leading" | "onPress"> {
  if ("movie" in event) {
    return {
      leading: <MoviePoster movie={event.movie} />,
      onPress: () => router.push(`/movies/${event.movie.id}`),
    };
  }
  if ("tradeId" in event) {
    return {
      leading: <EventIcon name={event.kind === "veto" ? "undo" : "swap"} />,
      onPress: () => router.push(`/trades/${event.tradeId}`),
    };
  }
  return { leading: <EventIcon name="trophy" /> };
}

export function ActivityRow({
  activity,
  league,
}: {
  activity: LeagueActivity;
  league: League;
}): ReactNode {
  const { title, detail } = describeEvent(activity.event, league);
  return (
    <ListRow
      {...getSubjectProps(activity.event)}
      subtitle={detail}
      title={title}
      trailing={
        <Text color="textSecondary" variant="caption">
          {formatAge(activity.createdAt)}
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({
  icon: { alignItems: "center", width: 38 },
});
