import { space } from "@draftinee/design-tokens";
import { parseISO } from "date-fns/parseISO";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { MoviePoster } from "@/features/movies/movie-poster";
import { joinDetails } from "@/shared/i18n/format";
import { SyncLabel } from "@/shared/outbox/sync-label";
import { ListRow } from "@/shared/ui/list-row";
import { Section } from "@/shared/ui/section";
import { Stars } from "@/shared/ui/star-rating";
import { Text } from "@/shared/ui/text";

import type { DiaryEntry } from "./apply-edits";
import { formatWeekday } from "./format-journal";
import { t } from "./translator";

const MAX_NARROW_WIDTH = 360;

type Props = {
  entry: Pick<DiaryEntry, "movie" | "watchedOn" | "rating">;
  /** Shown above the row, for the first entry of a month. */
  heading?: string;
  subtitle: ReactNode;
  onPress: () => void;
};

/** Returns the subtitle of the user's own entry. */
export function renderEntryDetails({
  syncState,
  location,
  rewatch,
  review,
}: DiaryEntry): ReactNode {
  if (syncState === "pending" || syncState === "refused") return <SyncLabel state={syncState} />;
  return joinDetails(location?.label, rewatch && t("rewatch"), review && t("reviewed"));
}

export function EntryRow({ entry, heading, subtitle, onPress }: Props): ReactNode {
  const { movie, watchedOn, rating } = entry;
  const starSize = useWindowDimensions().width < MAX_NARROW_WIDTH ? 12 : 15;
  return (
    <View style={heading ? styles.monthStart : undefined}>
      {heading ? <Section title={heading} /> : null}
      <ListRow
        leading={
          <>
            <View style={styles.date}>
              <Text variant="figure">{parseISO(watchedOn).getDate()}</Text>
              <Text color="textSecondary" variant="caption">
                {formatWeekday(watchedOn)}
              </Text>
            </View>
            <MoviePoster movie={movie} />
          </>
        }
        onPress={onPress}
        subtitle={subtitle}
        title={movie.title}
        trailing={rating !== null && <Stars rating={rating} size={starSize} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  monthStart: { paddingTop: space[3] },
  date: { alignItems: "center", minWidth: 30 },
});
