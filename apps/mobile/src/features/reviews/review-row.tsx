import type { Review } from "@draftinee/contract/reviews";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { COUNT_ICON_SIZE, CountButton } from "@/features/activity/count-button";
import { LikeButton } from "@/features/activity/like-button";
import { PostRow } from "@/features/activity/post-row";
import { buildMovieSubject } from "@/features/activity/post-subject";
import { navigateBack } from "@/shared/navigation/navigate-back";
import { Icon } from "@/shared/ui/icon";
import { Text } from "@/shared/ui/text";
import { Touchable } from "@/shared/ui/touchable";

import { ReviewMenu } from "./review-menu";
import { SpoilerCover } from "./spoiler-cover";
import { t } from "./translator";
import { useSpoiler } from "./use-spoiler";

const EXCERPT_LINE_COUNT = 6;

type Props = {
  review: Review;
  /** For the movie's own screens. */
  isMovieHidden?: boolean;
  /** For the review's own screen, which shows the whole text. */
  isExpanded?: boolean;
};

function ReviewBody({ review, isExpanded }: Props): ReactNode {
  const { isHidden, revealSpoiler } = useSpoiler(review);
  if (isHidden) return <SpoilerCover onReveal={revealSpoiler} />;
  if (isExpanded) return <Text selectable>{review.body}</Text>;
  return (
    <Touchable
      accessibilityHint={t("open_hint")}
      onPress={() => router.navigate(`/reviews/${review.id}`)}
    >
      <Text numberOfLines={EXCERPT_LINE_COUNT}>{review.body}</Text>
    </Touchable>
  );
}

export function ReviewRow({ review, isMovieHidden, isExpanded }: Props): ReactNode {
  const { id, replyCount } = review;
  return (
    <PostRow
      actions={
        <>
          <LikeButton activityKey={{ verb: "reviewed", objectId: id }} serverState={review} />
          {!isExpanded && (
            <CountButton
              count={replyCount}
              icon={<Icon color="textSecondary" name="chat" size={COUNT_ICON_SIZE} />}
              label={t("open_replies", { count: replyCount })}
              onPress={() => router.navigate(`/reviews/${id}`)}
            />
          )}
          <ReviewMenu onDeleted={isExpanded ? navigateBack : undefined} review={review} />
        </>
      }
      createdAt={review.createdAt}
      isFullWidth={isExpanded}
      rating={review.rating}
      subject={isMovieHidden ? undefined : buildMovieSubject(review.movie)}
      user={review.user}
      verb="reviewed"
    >
      <ReviewBody isExpanded={isExpanded} review={review} />
      {isExpanded && review.editedAt ? (
        <Text color="textSecondary" variant="caption">
          {t("edited")}
        </Text>
      ) : null}
    </PostRow>
  );
}
