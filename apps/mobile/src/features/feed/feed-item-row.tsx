import type { FeedItem, ListFeedItem, ViewingFeedItem } from "@draftinee/contract/feed";
import { space } from "@draftinee/design-tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { LikeButton } from "@/features/activity/like-button";
import { PostMenu } from "@/features/activity/post-menu";
import { PostRow } from "@/features/activity/post-row";
import { buildMovieSubject } from "@/features/activity/post-subject";
import { MoviePoster } from "@/features/movies/movie-poster";
import { ReviewRow } from "@/features/reviews/review-row";
import { ThoughtRow } from "@/features/thoughts/thought-row";
import { Text } from "@/shared/ui/text";

import { t } from "./translator";

function ViewingItemRow({ item }: { item: ViewingFeedItem }): ReactNode {
  const { actor, verb, objectId, viewing } = item;
  return (
    <PostRow
      actions={
        <>
          <LikeButton activityKey={{ verb, objectId }} serverState={item} />
          <PostMenu author={actor} targetId={actor.id} targetType="user" />
        </>
      }
      createdAt={item.createdAt}
      rating={viewing.rating}
      subject={buildMovieSubject(viewing.movie)}
      user={actor}
      verb={viewing.rewatch ? "rewatched" : verb}
    />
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
