import type { DraftClock } from "@draftinee/contract/draft";
import type { MovieSummary } from "@draftinee/contract/movies";
import { space } from "@draftinee/design-tokens";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useMakePickMutation } from "@/shared/api/generated-api";
import { useServices } from "@/shared/runtime/runtime";
import { useCurrentUser } from "@/shared/session/use-current-user";
import { Button } from "@/shared/ui/button";
import { IconButton } from "@/shared/ui/icon-button";

import { t } from "../translator";

type Props = {
  leagueId: string;
  clock: DraftClock;
  isLive: boolean;
  movie: MovieSummary | undefined;
};

function findDisabledReason({ clock, isLive, movie }: Props, userId: string): string | undefined {
  if (!isLive) return t("pick_needs_connection");
  if (!clock.deadlineAt) return t("pick_needs_resume");
  if (clock.userId !== userId) return t("pick_needs_turn");
  return movie ? undefined : t("pick_needs_movie");
}

export function PickButton(props: Props): ReactNode {
  const { leagueId, clock, movie } = props;
  const { playHaptic } = useServices();
  const [makePick] = useMakePickMutation();
  const disabledReason = findDisabledReason(props, useCurrentUser().id);

  async function pickMovie(): Promise<void> {
    if (!movie) return;
    await makePick({ id: leagueId, body: { overall: clock.overall, movieId: movie.id } }).unwrap();
    playHaptic("success");
  }

  return (
    <View style={styles.row}>
      <Button
        disabledReason={disabledReason}
        label={movie ? t("pick_movie", { title: movie.title }) : t("pick")}
        onPress={pickMovie}
        style={styles.button}
      />
      {movie && (
        <View style={styles.details}>
          <IconButton
            icon="info"
            label={t("about_movie", { title: movie.title })}
            onPress={() => router.navigate(`/movies/${movie.id}`)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: space[2] },
  button: { flex: 1 },
  details: { paddingTop: 3 },
});
