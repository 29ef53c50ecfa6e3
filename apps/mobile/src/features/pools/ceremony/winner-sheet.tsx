import type { Pool, PoolCategory } from "@draftinee/contract/pools";
import { isAnnounced } from "@draftinee/domain/pool-scoring";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { useSetWinnersMutation } from "@/shared/api/generated-api";
import { useServices } from "@/shared/runtime/runtime";
import { Button } from "@/shared/ui/button";
import { ButtonRow } from "@/shared/ui/button-row";
import { Sheet } from "@/shared/ui/sheet";
import { SwitchField } from "@/shared/ui/switch";

import { NomineeOption } from "../nominee-option";
import { t } from "../translator";

type Props = { pool: Pool; category: PoolCategory; onDismiss: () => void };

export function WinnerSheet({ pool, category, onDismiss }: Props): ReactNode {
  const { playHaptic } = useServices();
  const [setWinners] = useSetWinnersMutation();
  const [checkedIds, setCheckedIds] = useState(category.winnerIds);
  const [isTie, setIsTie] = useState(category.winnerIds.length > 1);

  function toggleNominee(nomineeId: string): void {
    if (!isTie) return setCheckedIds([nomineeId]);
    const otherIds = checkedIds.filter((id) => id !== nomineeId);
    setCheckedIds(checkedIds.includes(nomineeId) ? otherIds : [...otherIds, nomineeId]);
  }

  function toggleTie(): void {
    setIsTie(!isTie);
    setCheckedIds(checkedIds.slice(0, 1));
  }

  async function saveWinners(nomineeIds: string[]): Promise<void> {
    await setWinners({ id: pool.id, categoryId: category.id, body: { nomineeIds } }).unwrap();
    playHaptic("success");
    onDismiss();
  }

  const footer = (
    <ButtonRow>
      {isAnnounced(category) && (
        <Button label={t("clear_winner")} onPress={() => saveWinners([])} variant="destructive" />
      )}
      <Button
        isDisabled={checkedIds.length === 0}
        label={
          checkedIds.length === 0 ? t("choose_winner") : t("announce", { count: checkedIds.length })
        }
        onPress={() => saveWinners(checkedIds)}
      />
    </ButtonRow>
  );
  return (
    <Sheet footer={footer} onDismiss={onDismiss} overline={t("who_won")} title={category.name}>
      <View>
        {category.nominees.map((nominee) => (
          <NomineeOption
            isChecked={checkedIds.includes(nominee.id)}
            key={nominee.id}
            nominee={nominee}
            onPress={() => toggleNominee(nominee.id)}
            pool={pool}
            role={isTie ? "checkbox" : "radio"}
          />
        ))}
      </View>
      <SwitchField label={t("is_tie")} onChange={toggleTie} value={isTie} />
    </Sheet>
  );
}
