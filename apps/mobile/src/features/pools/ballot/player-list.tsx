import type { Pool, PoolPlayer } from "@draftinee/contract/pools";
import type { ReactNode } from "react";

import { UserRow } from "@/features/users/user-row";
import { joinDetails } from "@/shared/i18n/format";
import { useCurrentUser } from "@/shared/session/use-current-user";
import { Icon } from "@/shared/ui/icon";
import { IconButton } from "@/shared/ui/icon-button";
import { Section } from "@/shared/ui/section";
import { VirtualList } from "@/shared/ui/virtual-list";

import { formatPlayer } from "../format-pool";
import { getBallotProgress } from "../pool-selectors";
import { t } from "../translator";
import { usePoolActions } from "../use-pool-actions";

/** Unfinished ballots come first, since those are the players whom the host has to remind. */
const STATUS_ORDER: PoolPlayer["ballotStatus"][] = ["empty", "partial", "complete"];

export function PlayerList({
  pool,
  onRefresh,
}: {
  pool: Pool;
  onRefresh: () => unknown;
}): ReactNode {
  const viewerId = useCurrentUser().id;
  const { removePlayer } = usePoolActions(pool);
  return (
    <VirtualList
      data={STATUS_ORDER.flatMap((status) =>
        pool.players.filter((player) => player.ballotStatus === status),
      )}
      keyExtractor={(player) => player.userId}
      ListHeaderComponent={<Section title={t("finished_count", getBallotProgress(pool))} />}
      onRefresh={onRefresh}
      renderItem={({ item: player }) => (
        <UserRow
          actions={
            viewerId === pool.hostId &&
            player.userId !== viewerId && (
              <IconButton
                color="textSecondary"
                icon="personRemove"
                isPlain
                label={t("remove_player", { name: player.user.displayName })}
                onPress={() => removePlayer(player)}
              />
            )
          }
          subtitle={joinDetails(
            player.userId === pool.hostId && t("host"),
            t(`ballot_${player.ballotStatus}`),
          )}
          title={formatPlayer(player, viewerId)}
          titleColor={player.userId === viewerId ? "accent" : "textPrimary"}
          trailing={player.ballotStatus === "complete" && <Icon color="success" name="check" />}
          user={player.user}
        />
      )}
    />
  );
}
