import type { Reply, ReplyPage, Review } from "@draftinee/contract/reviews";
import { space } from "@draftinee/design-tokens";
import type { FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { FollowButton } from "@/features/relationships/follow-button";
import { useListRepliesPagesInfiniteQuery } from "@/shared/api/generated-api";
import { useRouteId } from "@/shared/hooks/use-route-id";
import { Footer } from "@/shared/ui/footer";
import { PagedList, type PagedQuery } from "@/shared/ui/paged-list";
import { QueryView } from "@/shared/ui/query-view";
import { Screen } from "@/shared/ui/screen";
import { ScrollContent } from "@/shared/ui/scroll-content";
import { Section } from "@/shared/ui/section";
import { Text } from "@/shared/ui/text";
import { showToast } from "@/shared/ui/toast";

import { ReplyComposer } from "./reply-composer";
import { ReplyRow } from "./reply-row";
import { ReviewRow } from "./review-row";
import { t } from "./translator";
import { useFeedReviewSync } from "./use-feed-review-sync";
import { useSpoiler } from "./use-spoiler";

function ReplyRestriction({ review: { replyPolicy, user } }: { review: Review }): ReactNode {
  if (replyPolicy === "nobody") return <Text color="textSecondary">{t("replies_off")}</Text>;
  return (
    <View style={styles.restriction}>
      <Text color="textSecondary" style={styles.restrictionText}>
        {t("replies_for_followers", { name: user.displayName })}
      </Text>
      <FollowButton user={{ ...user, isFollowing: false }} />
    </View>
  );
}

type ThreadProps = { firstPage: ReplyPage; query: PagedQuery<Reply> };

function ReviewThread({ firstPage: { review, canReply }, query }: ThreadProps): ReactNode {
  const listRef = useRef<FlashListRef<Reply>>(null);
  const [sentReplyId, setSentReplyId] = useState<string | null>(null);
  const { isHidden } = useSpoiler(review);
  const reviewRow = <ReviewRow isExpanded review={review} />;
  useFeedReviewSync(review);

  const isSentReplyLast = query.data?.pages.at(-1)?.items.at(-1)?.id === sentReplyId;
  useEffect(() => {
    if (isSentReplyLast) listRef.current?.scrollToEnd();
  }, [isSentReplyLast]);

  function showSentReply(replyId: string): void {
    if (isHidden || query.hasNextPage) showToast(t("reply_posted"));
    else setSentReplyId(replyId);
  }

  return (
    <>
      {isHidden ? (
        <ScrollContent onRefresh={query.refetch}>
          {reviewRow}
          {review.replyCount > 0 && <Text color="textSecondary">{t("spoiler_replies")}</Text>}
        </ScrollContent>
      ) : (
        <PagedList
          keyExtractor={(reply) => reply.id}
          ListEmptyComponent={<Text color="textSecondary">{t("no_replies")}</Text>}
          ListHeaderComponent={
            <>
              {reviewRow}
              <Section title={t("replies")} />
            </>
          }
          query={query}
          ref={listRef}
          renderItem={({ item }) => <ReplyRow reply={item} reviewAuthorId={review.userId} />}
        />
      )}
      {canReply ? (
        <ReplyComposer onSent={showSentReply} reviewId={review.id} />
      ) : (
        <Footer>
          <ReplyRestriction review={review} />
        </Footer>
      )}
    </>
  );
}

export function ReviewScreen(): ReactNode {
  const repliesQuery = useListRepliesPagesInfiniteQuery({ id: useRouteId() });
  return (
    <Screen title={t("title")}>
      <QueryView query={repliesQuery}>
        {({ pages: [firstPage] }) =>
          firstPage && <ReviewThread firstPage={firstPage} query={repliesQuery} />
        }
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  restriction: { alignItems: "center", flexDirection: "row", gap: space[3] },
  restrictionText: { flex: 1 },
});
