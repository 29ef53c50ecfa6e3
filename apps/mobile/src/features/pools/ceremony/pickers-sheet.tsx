import type { Pool, PoolNominee } from "@draftinee/contract/pools";
import type { ReactNode } from "react";
import { View } from "react-native";

import { UserRow } from "@/features/users/user-row";
import { useCurrentUser } from "@/shared/session/use-current-user";
import { ListRow } from "@/shared/ui/list-row";
import { Sheet } from "@/shared/ui/sheet";

import { formatNominee, formatPlayer } from "../format-pool";
import { listPickers } from "../pool-selectors";
import { t } from "../translator";

/** A sheet does not virtualize its rows. */
const MAX_ROW_COUNT = 50;

type Props = { pool: Pool; nominee: PoolNominee; onDismiss: () => void };

export function PickersSheet({ pool, nominee, onDismiss }: Props): ReactNode {
  const viewerId = useCurrentUser().id;
  const pickers = listPickers(pool, nominee);
  const omittedCount = pickers.length - MAX_ROW_COUNT;
  return (
    <Sheet
      onDismiss={onDismiss}
      overline={t("picked_by", { pickerCount: pickers.length, playerCount: pool.players.length })}
      title={formatNominee(nominee)}
    >
      <View>
        {pickers.slice(0, MAX_ROW_COUNT).map((player) => (
          <UserRow
            key={player.userId}
            onPress={undefined}
            title={formatPlayer(player, viewerId)}
            user={player.user}
          />
        ))}
        {omittedCount > 0 && (
          <ListRow title={t("more_players", { count: omittedCount })} titleColor="textSecondary" />
        )}
      </View>
    </Sheet>
  );
}
