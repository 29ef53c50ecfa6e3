import { space } from "@draftinee/design-tokens";
import { parseISO } from "date-fns/parseISO";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { MoviePoster } from "@/features/movies/movie-poster";
import { useRowDetails } from "@/shared/outbox/use-row-details";
import { ListRow } from "@/shared/ui/list-row";
import { Section } from "@/shared/ui/section";
import { StarRating } from "@/shared/ui/star-rating";
import { Text } from "@/shared/ui/text";

import type { LocalEntry } from "../edits/apply-edits";
import { formatWeekday } from "../format-journal";

const MAX_NARROW_WIDTH = 360;

type Props = {
  entry: Pick<LocalEntry, "movie" | "watchedOn" | "rating" | "syncState">;
  /** Shown above the row, for the first entry of a month. */
  heading?: string;
  details: string;
  onPress: () => void;
};

export function EntryRow({ entry, heading, details, onPress }: Props): ReactNode {
  const { movie, watchedOn, rating } = entry;
  const subtitle = useRowDetails(details, entry.syncState);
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
        trailing={rating !== null && <StarRating rating={rating} size={starSize} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  monthStart: { paddingTop: space[3] },
  date: { alignItems: "center", minWidth: 30 },
});
