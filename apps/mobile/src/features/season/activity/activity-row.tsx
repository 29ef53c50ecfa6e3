import type { LeagueActivity, LeagueEvent, LeagueHome } from "@draftinee/contract/season";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { MoviePoster } from "@/features/movies/movie-poster";
import { useCurrentUser } from "@/shared/session/use-current-user";
import { Age } from "@/shared/ui/age";
import { IconAvatar } from "@/shared/ui/icon-avatar";
import { ListRow, type ListRowProps } from "@/shared/ui/list-row";
import { Text } from "@/shared/ui/text";

import { describeEvent } from "./describe-event";

const POSTER_WIDTH = 38;

function getSubjectProps(event: LeagueEvent): Pick<ListRowProps, "leading" | "onPress"> {
  if ("movie" in event) {
    return {
      leading: <MoviePoster movie={event.movie} width={POSTER_WIDTH} />,
      onPress: () => router.navigate(`/movies/${event.movie.id}`),
    };
  }
  if ("tradeId" in event) {
    return {
      leading: <IconAvatar icon={event.kind === "veto" ? "undo" : "swap"} size={POSTER_WIDTH} />,
      onPress: () => router.navigate(`/trades/${event.tradeId}`),
    };
  }
  return { leading: <IconAvatar icon="trophy" size={POSTER_WIDTH} /> };
}

export function ActivityRow({
  activity,
  home,
}: {
  activity: LeagueActivity;
  home: LeagueHome;
}): ReactNode {
  const { title, detail } = describeEvent(activity.event, home, useCurrentUser().id);
  return (
    <ListRow
      {...getSubjectProps(activity.event)}
      subtitle={detail}
      title={title}
      trailing={
        <Text color="textSecondary" variant="caption">
          <Age timestamp={activity.createdAt} />
        </Text>
      }
    />
  );
}
