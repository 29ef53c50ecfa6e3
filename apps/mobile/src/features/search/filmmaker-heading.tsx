import type { FilmmakerDetail } from "@draftinee/contract/filmmakers";
import { space } from "@draftinee/design-tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { joinDetails } from "@/shared/i18n/format";
import { Poster } from "@/shared/ui/poster";
import { PosterHeading } from "@/shared/ui/poster-heading";
import { ProgressBar } from "@/shared/ui/progress-bar";
import { Text } from "@/shared/ui/text";

import { t } from "./translator";

export function FilmmakerHeading({ filmmaker }: { filmmaker: FilmmakerDetail }): ReactNode {
  const { id, name, role, photoUrl, filmography } = filmmaker;
  const filmCount = filmography.length;
  const watchedCount = filmography.filter((movie) => movie.isWatched).length;
  const progressLabel = t("watched_count", { watchedCount, filmCount });
  return (
    <PosterHeading
      poster={<Poster id={id} imageUrl={photoUrl} title={name} width={88} />}
      title={name}
    >
      <Text color="textSecondary" variant="caption">
        {joinDetails(t(role), t("film_count", { count: filmCount }))}
      </Text>
      {filmCount > 0 && (
        <View style={styles.progress}>
          <Text color="accent" variant="caption">
            {progressLabel}
          </Text>
          <ProgressBar fraction={watchedCount / filmCount} label={progressLabel} />
        </View>
      )}
    </PosterHeading>
  );
}

const styles = StyleSheet.create({
  progress: { gap: space[1], paddingTop: space[2] },
});
