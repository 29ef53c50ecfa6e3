import type { MovieSummary } from "@draftinee/contract/movies";
import { buildShareUrl } from "@draftinee/domain/links";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useSharedValue, type SharedValue } from "react-native-reanimated";

import { OwnViewings } from "@/features/journal/logging/own-viewings";
import { useViewerState } from "@/features/journal/use-viewer-state";
import { useSavedMovie } from "@/features/movies/use-saved-movies";
import { MovieOwners } from "@/features/season/movie-owners";
import { useGetMovieQuery } from "@/shared/api/generated-api";
import { useRouteId } from "@/shared/hooks/use-route-id";
import { OutboxStatus } from "@/shared/outbox/outbox-status";
import { useOfflineQuery } from "@/shared/outbox/use-offline-query";
import { useServices } from "@/shared/runtime/runtime";
import { useColors, useThemeName } from "@/shared/theme/theme";
import { getArtwork } from "@/shared/ui/artwork";
import { IconButton } from "@/shared/ui/icon-button";
import { Notice } from "@/shared/ui/notice";
import { QueryView } from "@/shared/ui/query-view";
import { Screen } from "@/shared/ui/screen";
import { ScrollContent } from "@/shared/ui/scroll-content";
import { ScrollingBackdrop } from "@/shared/ui/scrolling-backdrop";
import { Text } from "@/shared/ui/text";
import { TmdbNotice } from "@/shared/ui/tmdb-notice";

import { FriendRatings } from "./friend-ratings";
import { MovieActions } from "./movie-actions";
import { MovieCast } from "./movie-cast";
import { MovieHeading } from "./movie-heading";
import { MoviePosts } from "./movie-posts";
import { ScoreCard } from "./score-card";
import { t } from "./translator";

type BackdropProps = { movieId: string; scrollOffset: SharedValue<number> };

function MovieBackdrop({ movieId, scrollOffset }: BackdropProps): ReactNode {
  const [topColor] = getArtwork(movieId).gradient;
  const opacity = useThemeName() === "dark" ? 0.6 : 0.3;
  return (
    <ScrollingBackdrop heightBelowStatusBar={280} scrollOffset={scrollOffset}>
      <LinearGradient
        colors={[topColor, useColors().background]}
        style={[StyleSheet.absoluteFill, { opacity }]}
      />
    </ScrollingBackdrop>
  );
}

function ShareButton({ movie: { id, title } }: { movie: MovieSummary }): ReactNode {
  const { apiUrl, shareText } = useServices();
  const message = t("share_message", { title, url: buildShareUrl(apiUrl, "movies", id) });
  return <IconButton icon="share" label={t("share")} onPress={() => shareText(message)} />;
}

export function MovieDetailScreen(): ReactNode {
  const id = useRouteId();
  const scrollOffset = useSharedValue(0);
  const detailQuery = useOfflineQuery(`movie:${id}`, useGetMovieQuery({ id }));
  const { data: detail, edits } = detailQuery;
  const viewerState = useViewerState(id, detail?.viewerState, edits);
  // A summary saved on the phone is enough to log the film. Both render in one tree, so that an
  // open sheet stays open when `detail` arrives.
  const savedMovie = useSavedMovie(id);
  const movie = detail ?? savedMovie;

  return (
    <Screen
      backdrop={<MovieBackdrop movieId={id} scrollOffset={scrollOffset} />}
      headerActions={movie && <ShareButton movie={movie} />}
    >
      {movie ? (
        <ScrollContent onRefresh={detailQuery.refetch} scrollOffset={scrollOffset}>
          <MovieHeading movie={movie} />
          <ScoreCard movie={movie} />
          <MovieActions
            edits={edits}
            isOnWatchlist={detail?.isOnWatchlist}
            movie={movie}
            viewerState={viewerState}
          />
          <OutboxStatus />
          {!detail && detailQuery.isError && (
            <Notice icon="offline" message={t("details_unavailable")} />
          )}
          {detail?.synopsis ? <Text>{detail.synopsis}</Text> : null}
          <OwnViewings viewerState={viewerState} />
          {detail && (
            <>
              <FriendRatings ratings={detail.friendRatings} />
              <MovieOwners owners={detail.owners} />
              <MovieCast credits={detail.credits} />
              <MoviePosts movie={detail} />
              <TmdbNotice />
            </>
          )}
        </ScrollContent>
      ) : (
        <QueryView query={detailQuery} />
      )}
    </Screen>
  );
}
