import type { FeedItem, ListFeedItem, ViewingFeedItem } from "@draftinee/contract/feed";
import { space } from "@draftinee/design-tokens";
import { differenceInDays } from "date-fns/differenceInDays";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { LikeButton } from "@/features/activity/like-button";
import { PostMenu } from "@/features/activity/post-menu";
import { PostRow } from "@/features/activity/post-row";
import { buildMovieSubject } from "@/features/activity/post-subject";
import { MoviePoster } from "@/features/movies/movie-poster";
import { ReviewRow } from "@/features/reviews/review-row";
import { ThoughtRow } from "@/features/thoughts/thought-row";
import { formatDate } from "@/shared/i18n/format";
import { Text } from "@/shared/ui/text";

import { t } from "./translator";

/** A log made later than this after its viewing shows the watch date. */
const MAX_UNDATED_LOG_DELAY_DAYS = 2;

function ViewingItemRow({ item }: { item: ViewingFeedItem }): ReactNode {
  const { actor, verb, objectId, createdAt, viewing } = item;
  const { watchedOn } = viewing;
  const isBackdated =
    watchedOn !== null && differenceInDays(createdAt, watchedOn) > MAX_UNDATED_LOG_DELAY_DAYS;
  return (
    <PostRow
      actions={
        <>
          <LikeButton activityKey={{ verb, objectId }} serverState={item} />
          <PostMenu author={actor} targetId={actor.id} targetType="user" />
        </>
      }
      createdAt={createdAt}
      rating={viewing.rating}
      subject={buildMovieSubject(viewing.movie)}
      user={actor}
      verb={viewing.rewatch ? "rewatched" : verb}
    >
      {isBackdated && (
        <Text color="textSecondary" variant="caption">
          {t("watched_on", { date: formatDate(watchedOn) })}
        </Text>
      )}
    </PostRow>
  );
}

function ListItemRow({ item }: { item: ListFeedItem }): ReactNode {
  const { actor, verb, objectId, list } = item;
  const imageUrl = list.previewMovies[0]?.posterUrl ?? null;
  return (
    <PostRow
      actions={
        <>
          <LikeButton activityKey={{ verb, objectId }} serverState={item} />
          <PostMenu author={actor} targetId={objectId} targetType="list" />
        </>
      }
      createdAt={item.createdAt}
      subject={{ id: objectId, title: list.title, imageUrl, path: `/lists/${objectId}` }}
      user={actor}
      verb={verb}
    >
      <Text color="textSecondary" variant="caption">
        {t("film_count", { count: list.itemCount })}
      </Text>
      <View style={styles.posters}>
        {list.previewMovies.map((movie) => (
          <MoviePoster key={movie.id} movie={movie} width={27} />
        ))}
      </View>
    </PostRow>
  );
}

export function FeedItemRow({ item }: { item: FeedItem }): ReactNode {
  switch (item.verb) {
    case "logged":
    case "rated":
      return <ViewingItemRow item={item} />;
    case "listed":
      return <ListItemRow item={item} />;
    case "reviewed":
      return <ReviewRow review={item.review} />;
    case "thought":
      return <ThoughtRow thought={item.thought} />;
  }
}

const styles = StyleSheet.create({
  posters: { flexDirection: "row", gap: space[1] },
});
