import { usePreventRemove } from "expo-router";
import { useEffect, useEffectEvent, useState } from "react";

import { t } from "@/shared/i18n/translator";
import { useConfirmation } from "@/shared/ui/confirmation";

type Options = {
  hasUnsavedInput: boolean;
  isSaved: boolean;
  /** Leaves the screen. It runs once `isSaved` has lifted the guard. */
  onSaved: () => void;
};

/** Asks before a screen with unsaved input closes. */
export function useDiscardGuard({ hasUnsavedInput, isSaved, onSaved }: Options): void {
  const confirmAction = useConfirmation();
  const [isDiscarded, setIsDiscarded] = useState(false);
  const handleSaved = useEffectEvent(onSaved);

  async function confirmDiscard(repeatNavigation: () => void): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t("discard_title"),
      message: t("discard_message"),
      confirmLabel: t("discard_confirm"),
    });
    if (!isConfirmed) return;
    setIsDiscarded(true);
    repeatNavigation();
  }

  usePreventRemove(
    hasUnsavedInput && !isSaved && !isDiscarded,
    ({ repeat }) => void confirmDiscard(repeat),
  );

  useEffect(() => {
    if (isSaved) handleSaved();
  }, [isSaved]);
}
