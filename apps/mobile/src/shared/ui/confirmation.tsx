import { createContext, use, useState, type PropsWithChildren, type ReactNode } from "react";

import { t } from "@/shared/i18n/translator";

import { Button } from "./button";
import { ButtonRow } from "./button-row";
import { Dialog } from "./dialog";
import { Text } from "./text";

type Confirmation = { title: string; message: string; confirmLabel: string };
type OpenConfirmation = Confirmation & { resolve: (isConfirmed: boolean) => void };
type ConfirmAction = (confirmation: Confirmation) => Promise<boolean>;

const ConfirmationContext = createContext<ConfirmAction | null>(null);

/** Returns a function that opens a dialog and resolves with the user's answer. */
export function useConfirmation(): ConfirmAction {
  const confirmAction = use(ConfirmationContext);
  if (!confirmAction) throw new Error("useConfirmation was called outside ConfirmationProvider");
  return confirmAction;
}

/** Returns a function that asks whether to discard unsaved input. */
export function useDiscardConfirmation(): () => Promise<boolean> {
  const confirmAction = useConfirmation();
  return () =>
    confirmAction({
      title: t("discard_title"),
      message: t("discard_message"),
      confirmLabel: t("discard_confirm"),
    });
}

export function ConfirmationProvider({ children }: PropsWithChildren): ReactNode {
  const [confirmation, setConfirmation] = useState<OpenConfirmation>();

  function confirmAction(request: Confirmation): Promise<boolean> {
    // A dialog that is replaced counts as cancelled.
    confirmation?.resolve(false);
    return new Promise((resolve) => setConfirmation({ ...request, resolve }));
  }

  function closeDialog(isConfirmed: boolean): void {
    confirmation?.resolve(isConfirmed);
    setConfirmation(undefined);
  }

  return (
    <ConfirmationContext value={confirmAction}>
      {children}
      {confirmation && (
        <Dialog onDismiss={() => closeDialog(false)} title={confirmation.title}>
          <Text color="textSecondary">{confirmation.message}</Text>
          <ButtonRow>
            <Button
              isCompact
              label={t("cancel")}
              onPress={() => closeDialog(false)}
              variant="secondary"
            />
            <Button isCompact label={confirmation.confirmLabel} onPress={() => closeDialog(true)} />
          </ButtonRow>
        </Dialog>
      )}
    </ConfirmationContext>
  );
}
