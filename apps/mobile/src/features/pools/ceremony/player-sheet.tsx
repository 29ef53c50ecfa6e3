import type { Pool, PoolStanding } from "@draftinee/contract/pools";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { formatOrdinal, joinDetails } from "@/shared/i18n/format";
import { useCurrentUser } from "@/shared/session/use-current-user";
import { Button } from "@/shared/ui/button";
import { ButtonRow } from "@/shared/ui/button-row";
import { Sheet } from "@/shared/ui/sheet";

import { t } from "../translator";
import { usePoolActions } from "../use-pool-actions";
import { BallotResults } from "./ballot-results";

type Props = { pool: Pool; standing: PoolStanding; onDismiss: () => void };

export function PlayerSheet({ pool, standing, onDismiss }: Props): ReactNode {
  const viewerId = useCurrentUser().id;
  const { removePlayer } = usePoolActions(pool);
  const { user, rank, score } = standing;
  const isRemovable = viewerId === pool.hostId && user.id !== viewerId && pool.state !== "final";

  function openProfile(): void {
    onDismiss();
    router.navigate(`/users/${user.id}`);
  }

  return (
    <Sheet
      onDismiss={onDismiss}
      overline={joinDetails(formatOrdinal(rank), t("point_count", { count: score }))}
      title={user.displayName}
    >
      <ButtonRow>
        {user.handle !== null && (
          <Button isCompact label={t("view_profile")} onPress={openProfile} variant="secondary" />
        )}
        {isRemovable && (
          <Button
            isCompact
            label={t("remove_from_pool")}
            onPress={() => removePlayer(standing)}
            variant="destructive"
          />
        )}
      </ButtonRow>
      <View>
        <BallotResults player={standing} pool={pool} />
      </View>
    </Sheet>
  );
}
