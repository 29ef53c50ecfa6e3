import type { Pool, PoolCategory, PoolNominee } from "@draftinee/contract/pools";
import { useState, type ReactNode } from "react";

import { useCurrentUser } from "@/shared/session/use-current-user";
import { ListRow } from "@/shared/ui/list-row";
import { Text } from "@/shared/ui/text";
import { VirtualList } from "@/shared/ui/virtual-list";

import { CategoryHeading } from "../category-heading";
import { formatNominee, formatPlayers } from "../format-pool";
import { NomineePoster } from "../nominee-poster";
import { listAnnouncedCategories, listPendingCategories, listPickers } from "../pool-selectors";
import { t } from "../translator";
import { PickersSheet } from "./pickers-sheet";

const MAX_NAME_COUNT = 4;

type Props = { pool: Pool; onRefresh: () => unknown };
type CategoryProps = {
  pool: Pool;
  category: PoolCategory;
  onSelect: (nominee: PoolNominee) => void;
};

/** Lists the winners and every picked nominee, each with the players who picked it. */
function CategoryPicks({ pool, category, onSelect }: CategoryProps): ReactNode {
  const viewerId = useCurrentUser().id;
  const rows = category.nominees
    .map((nominee) => ({
      nominee,
      pickers: listPickers(pool, nominee),
      isWinner: category.winnerIds.includes(nominee.id),
    }))
    .filter(({ pickers, isWinner }) => isWinner || pickers.length > 0)
    .sort(
      (first, second) =>
        Number(second.isWinner) - Number(first.isWinner) ||
        second.pickers.length - first.pickers.length,
    );
  return (
    <>
      <CategoryHeading category={category} />
      {rows.map(({ nominee, pickers, isWinner }) => (
        <ListRow
          key={nominee.id}
          leading={<NomineePoster nominee={nominee} pool={pool} />}
          onPress={pickers.length > 0 ? () => onSelect(nominee) : undefined}
          subtitle={formatPlayers(pickers, viewerId, MAX_NAME_COUNT) || t("nobody")}
          title={
            isWinner ? t("won_by", { winners: formatNominee(nominee) }) : formatNominee(nominee)
          }
          titleColor={isWinner ? "rating" : "textPrimary"}
          trailing={
            <Text
              accessibilityLabel={t("player_count", { count: pickers.length })}
              variant="figure"
            >
              {pickers.length}
            </Text>
          }
        />
      ))}
      {rows.length === 0 && <ListRow title={t("no_picks")} titleColor="textSecondary" />}
    </>
  );
}

export function EveryoneList({ pool, onRefresh }: Props): ReactNode {
  const [selectedNominee, setSelectedNominee] = useState<PoolNominee>();
  // The latest winner comes first, then what is still to come, then the earlier winners.
  const announcedCategories = listAnnouncedCategories(pool);
  const categories = [
    ...announcedCategories.slice(0, 1),
    ...listPendingCategories(pool),
    ...announcedCategories.slice(1),
  ];
  return (
    <>
      <VirtualList
        data={categories}
        keyExtractor={(category) => category.id}
        onRefresh={onRefresh}
        renderItem={({ item }) => (
          <CategoryPicks category={item} onSelect={setSelectedNominee} pool={pool} />
        )}
      />
      {selectedNominee && (
        <PickersSheet
          nominee={selectedNominee}
          onDismiss={() => setSelectedNominee(undefined)}
          pool={pool}
        />
      )}
    </>
  );
}
