import type { Pool, PoolCategory } from "@draftinee/contract/pools";
import { useState, type ReactNode } from "react";

import { Button } from "@/shared/ui/button";
import { ButtonRow } from "@/shared/ui/button-row";
import { Footer } from "@/shared/ui/footer";
import { LinkRow } from "@/shared/ui/link-row";
import { Section } from "@/shared/ui/section";
import { Sheet } from "@/shared/ui/sheet";

import { formatWinners } from "../format-pool";
import { listAnnouncedCategories, listPendingCategories } from "../pool-selectors";
import { t } from "../translator";
import { usePoolActions } from "../use-pool-actions";
import { WinnerSheet } from "./winner-sheet";

type SectionProps = {
  title: string;
  categories: PoolCategory[];
  onSelect: (category: PoolCategory) => void;
};

function CategorySection({ title, categories, onSelect }: SectionProps): ReactNode {
  if (categories.length === 0) return null;
  return (
    <Section title={title}>
      {categories.map((category) => (
        <LinkRow
          key={category.id}
          onPress={() => onSelect(category)}
          subtitle={formatWinners(category)}
          title={category.name}
        />
      ))}
    </Section>
  );
}

/** The host's controls during the ceremony: choose a category, then its winner. */
export function HostFooter({ pool }: { pool: Pool }): ReactNode {
  const { finalizePool } = usePoolActions(pool);
  const [isListOpen, setIsListOpen] = useState(false);
  const [selectedCategory, setSelectedCategory] = useState<PoolCategory>();
  const pendingCategories = listPendingCategories(pool);
  const isComplete = pendingCategories.length === 0;
  const label = t(isComplete ? "change_winner" : "mark_winner");

  function selectCategory(category: PoolCategory): void {
    setIsListOpen(false);
    setSelectedCategory(category);
  }

  return (
    <Footer>
      <ButtonRow>
        <Button
          label={label}
          onPress={() => setIsListOpen(true)}
          variant={isComplete ? "secondary" : "primary"}
        />
        {isComplete && <Button label={t("finalize")} onPress={finalizePool} />}
      </ButtonRow>
      {isListOpen && (
        <Sheet onDismiss={() => setIsListOpen(false)} title={label}>
          <CategorySection
            categories={pendingCategories}
            onSelect={selectCategory}
            title={t("to_announce")}
          />
          <CategorySection
            categories={listAnnouncedCategories(pool)}
            onSelect={selectCategory}
            title={t("announced")}
          />
        </Sheet>
      )}
      {selectedCategory && (
        <WinnerSheet
          category={selectedCategory}
          onDismiss={() => setSelectedCategory(undefined)}
          pool={pool}
        />
      )}
    </Footer>
  );
}
