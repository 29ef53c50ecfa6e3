import type { Movie, MovieSummary } from "@draftinee/contract/movies";
import { space } from "@draftinee/design-tokens";
import {
  getWeightPercent,
  SCORE_SOURCES,
  type ScoreSource,
  type SourceScores,
} from "@draftinee/domain/scores";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { formatScore } from "@/shared/i18n/format";
import { Card } from "@/shared/ui/card";
import { Text } from "@/shared/ui/text";

import { t } from "./translator";

function SourceScore({ scores, source }: { scores: SourceScores; source: ScoreSource }): ReactNode {
  return (
    <View accessible style={styles.source}>
      <Text variant="figure">{formatScore(scores[source], source === "lb" ? 2 : 1)}</Text>
      <Text color="textSecondary" variant="caption">
        {t(`source_${source}`)}
      </Text>
      <Text color="textSecondary" variant="caption">
        {t("weight", { percent: getWeightPercent(scores, source) })}
      </Text>
    </View>
  );
}

type Props = { movie: MovieSummary & Partial<Pick<Movie, "srcScores" | "scoresNote">> };

export function ScoreCard({ movie }: Props): ReactNode {
  const { srcScores } = movie;
  return (
    <Card>
      <View style={styles.row}>
        <View accessible style={styles.aggregate}>
          <Text color="rating" variant="figureHero">
            {formatScore(movie.aggregate)}
          </Text>
          <Text color="textSecondary" variant="caption">
            {t(movie.aggregate === null ? "no_score" : "score")}
          </Text>
        </View>
        {srcScores &&
          SCORE_SOURCES.map((source) => (
            <SourceScore key={source} scores={srcScores} source={source} />
          ))}
      </View>
      {movie.scoresNote ? (
        <Text color="textSecondary" variant="caption">
          {movie.scoresNote}
        </Text>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "center", columnGap: space[2] + 2, flexDirection: "row", flexWrap: "wrap" },
  aggregate: { flexGrow: 1 },
  source: { alignItems: "center" },
});
