import type { MovieSummary } from "@draftinee/contract/movies";
import { useState, type ReactNode } from "react";

import { Button } from "@/shared/ui/button";

import type { ViewerState } from "../edits/apply-edits";
import { t } from "../translator";
import { EntrySheet } from "./entry-sheet";

type Props = { movie: MovieSummary; viewerState: ViewerState };

export function LogButton({ movie, viewerState }: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const label = t(viewerState.entries.length > 0 ? "log_again" : "log_this_film");
  return (
    <>
      <Button label={label} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <EntrySheet movie={movie} onDismiss={() => setIsOpen(false)} viewerState={viewerState} />
      )}
    </>
  );
}
