import type { Pool, PoolCategory } from "@draftinee/contract/pools";
import type { FlashListRef } from "@shopify/flash-list";
import { useRef, type ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/shared/ui/button";
import { Footer } from "@/shared/ui/footer";
import { Notice } from "@/shared/ui/notice";
import { VirtualList } from "@/shared/ui/virtual-list";

import { CategoryHeading } from "../category-heading";
import { NomineeOption } from "../nominee-option";
import { findMovie } from "../pool-selectors";
import { t } from "../translator";
import type { EditableBallot } from "./use-ballot";
import { WatchlistPrompt } from "./watchlist-prompt";

type Props = { pool: Pool; ballot: EditableBallot };

function BallotCategory({ pool, ballot, category }: Props & { category: PoolCategory }): ReactNode {
  return (
    <>
      <CategoryHeading category={category} />
      <View aria-label={category.name} role="radiogroup">
        {category.nominees.map((nominee) => (
          <NomineeOption
            isChecked={ballot.picks[category.id] === nominee.id}
            key={nominee.id}
            movie={findMovie(pool, nominee)}
            nominee={nominee}
            onPress={() => ballot.pickNominee(category.id, nominee.id)}
            pool={pool}
          />
        ))}
      </View>
    </>
  );
}

function NextStep({
  pool,
  ballot,
  onShowCategory,
}: Props & { onShowCategory: (category: PoolCategory) => void }): ReactNode {
  const nextCategory = pool.categories.find((category) => !ballot.picks[category.id]);
  if (ballot.saveStatus === "failed") {
    return <Button label={t("retry_save")} onPress={ballot.retrySave} />;
  }
  if (!nextCategory) return <Notice icon="check" message={t("ballot_done")} />;
  return (
    <Button
      icon="down"
      isCompact
      label={t("next_category", { category: nextCategory.name })}
      onPress={() => onShowCategory(nextCategory)}
      variant="secondary"
    />
  );
}

export function BallotList({
  pool,
  ballot,
  onRefresh,
}: Props & { onRefresh: () => unknown }): ReactNode {
  const listRef = useRef<FlashListRef<PoolCategory>>(null);

  return (
    <>
      <VirtualList
        data={pool.categories}
        keyExtractor={(category) => category.id}
        ListHeaderComponent={<WatchlistPrompt pool={pool} />}
        onRefresh={onRefresh}
        ref={listRef}
        renderItem={({ item }) => <BallotCategory ballot={ballot} category={item} pool={pool} />}
      />
      <Footer>
        <NextStep
          ballot={ballot}
          onShowCategory={(item) => listRef.current?.scrollToItem({ item, animated: true })}
          pool={pool}
        />
      </Footer>
    </>
  );
}
