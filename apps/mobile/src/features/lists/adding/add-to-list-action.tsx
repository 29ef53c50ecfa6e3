import type { MovieSummary } from "@draftinee/contract/movies";
import { useState, type ReactNode } from "react";

import { RoundAction } from "@/shared/ui/round-action";

import { t } from "../translator";
import { AddToListSheet } from "./add-to-list-sheet";

export function AddToListAction({ movie }: { movie: MovieSummary }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <RoundAction
        accessibilityLabel={t("add_to_list")}
        icon="listAdd"
        label={t("list")}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <AddToListSheet movie={movie} onDismiss={() => setIsOpen(false)} />}
    </>
  );
}
