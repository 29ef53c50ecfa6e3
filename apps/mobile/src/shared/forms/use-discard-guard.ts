import { usePreventRemove } from "expo-router";
import { useEffect, useEffectEvent, useState } from "react";

import { useDiscardConfirmation } from "@/shared/ui/confirmation";

type Options = {
  hasUnsavedInput: boolean;
  isSaved: boolean;
  /** Leaves the screen. It runs once `isSaved` has lifted the guard. */
  onSaved: () => void;
};

/** Asks before a screen with unsaved input closes. */
export function useDiscardGuard({ hasUnsavedInput, isSaved, onSaved }: Options): void {
  const confirmDiscard = useDiscardConfirmation();
  const [isDiscarded, setIsDiscarded] = useState(false);
  const handleSaved = useEffectEvent(onSaved);

  async function requestDiscard(repeatNavigation: () => void): Promise<void> {
    if (!(await confirmDiscard())) return;
    setIsDiscarded(true);
    repeatNavigation();
  }

  usePreventRemove(
    hasUnsavedInput && !isSaved && !isDiscarded,
    ({ repeat }) => void requestDiscard(repeat),
  );

  useEffect(() => {
    if (isSaved) handleSaved();
  }, [isSaved]);
}
