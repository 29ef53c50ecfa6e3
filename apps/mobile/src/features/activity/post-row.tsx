import { space } from "@draftinee/design-tokens";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useColors } from "@/shared/theme/theme";
import { Poster } from "@/shared/ui/poster";
import { StarRating } from "@/shared/ui/star-rating";
import { Text } from "@/shared/ui/text";
import { Touchable } from "@/shared/ui/touchable";

import { Byline, type BylineProps } from "./byline";
import type { PostSubject } from "./post-subject";
import { t } from "./translator";

type Props = BylineProps & {
  /** Omitted on the subject's own screen. */
  subject?: PostSubject;
  rating?: number | null;
  children?: ReactNode;
  /** The like, reply and menu buttons. */
  actions: ReactNode;
  /** Puts `children` and `actions` under the poster rather than beside it, for long text. */
  isFullWidth?: boolean;
};

function SubjectTitle({ subject }: { subject: PostSubject }): ReactNode {
  return (
    <Touchable hitSlop={space[2]} onPress={() => router.navigate(subject.path)}>
      <Text numberOfLines={3} variant="title">
        {subject.title}
      </Text>
    </Touchable>
  );
}

function SubjectPoster({ subject }: { subject: PostSubject }): ReactNode {
  return (
    <Touchable
      aria-label={t("open_subject", { title: subject.title })}
      onPress={() => router.navigate(subject.path)}
      style={styles.poster}
    >
      <Poster id={subject.id} imageUrl={subject.imageUrl} title={subject.title} width={78} />
    </Touchable>
  );
}

/** The layout of a review, a Thought and every other feed item. */
export function PostRow(props: Props): ReactNode {
  const { subject, rating, children, actions, isFullWidth, ...byline } = props;
  const colors = useColors();
  const body = (
    <>
      <View style={styles.body}>{children}</View>
      <View style={styles.actions}>{actions}</View>
    </>
  );
  return (
    <View style={[styles.post, { borderBottomColor: colors.divider }]}>
      <View style={styles.columns}>
        <View style={styles.content}>
          <Byline {...byline} />
          <View style={styles.heading}>
            {subject && <SubjectTitle subject={subject} />}
            {rating ? <StarRating rating={rating} /> : null}
          </View>
          {!isFullWidth && body}
        </View>
        {subject && <SubjectPoster subject={subject} />}
      </View>
      {isFullWidth && body}
    </View>
  );
}

const styles = StyleSheet.create({
  post: { borderBottomWidth: 1, paddingVertical: space[1] },
  columns: { flexDirection: "row", gap: space[4] },
  content: { flex: 1, paddingTop: space[1] },
  heading: { gap: space[1] },
  body: { gap: space[1], paddingTop: space[1] },
  actions: { alignItems: "center", flexDirection: "row", flexWrap: "wrap", marginTop: "auto" },
  poster: { alignSelf: "flex-start", marginVertical: space[3] },
});
