import { minTouchSize, radius, space } from "@draftinee/design-tokens";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import { useAppDispatch } from "@/shared/runtime/runtime";
import { useColors } from "@/shared/theme/theme";
import { Button } from "@/shared/ui/button";
import { ButtonRow } from "@/shared/ui/button-row";
import { useConfirmation } from "@/shared/ui/confirmation";
import { Dialog } from "@/shared/ui/dialog";
import { Icon } from "@/shared/ui/icon";
import { Notice } from "@/shared/ui/notice";
import { Text } from "@/shared/ui/text";
import { Touchable } from "@/shared/ui/touchable";

import { getSyncState, type Edit } from "./edit";
import {
  editDiscarded,
  editRetried,
  selectEdits,
  selectIsDelayed,
  selectUnsentEditCount,
} from "./outbox-slice";
import { t } from "./translator";

type RefusalsDialogProps = { title: string; edits: Edit[]; onDismiss: () => void };

function RefusalsDialog({ title, edits, onDismiss }: RefusalsDialogProps): ReactNode {
  const dispatch = useAppDispatch();
  const confirmAction = useConfirmation();

  async function confirmDiscard(discardedEdits: Edit[]): Promise<void> {
    const count = discardedEdits.length;
    const isConfirmed = await confirmAction({
      title: t("discard_title", { count }),
      message: t("discard_message", { count, label: discardedEdits[0]?.label ?? "" }),
      confirmLabel: t("discard"),
    });
    if (!isConfirmed) return;
    for (const { id } of discardedEdits) dispatch(editDiscarded(id));
  }

  return (
    <Dialog onDismiss={onDismiss} title={title}>
      {edits.map((edit) => (
        <View key={edit.id} style={styles.refusal}>
          <Text variant="bodyStrong">{edit.label}</Text>
          <Text color="textSecondary">{edit.refusal}</Text>
          <ButtonRow>
            <Button
              isCompact
              label={t("discard")}
              onPress={() => confirmDiscard([edit])}
              variant="destructive"
            />
            <Button
              isCompact
              label={t("retry")}
              onPress={() => dispatch(editRetried(edit.id))}
              variant="secondary"
            />
          </ButtonRow>
        </View>
      ))}
      {edits.length > 1 && (
        <Button
          isCompact
          label={t("discard_all")}
          onPress={() => confirmDiscard(edits)}
          variant="destructive"
        />
      )}
      <Button isCompact label={t("close")} onPress={onDismiss} variant="text" />
    </Dialog>
  );
}

function RefusalsBanner({ edits }: { edits: Edit[] }): ReactNode {
  const colors = useColors();
  const [isOpen, setIsOpen] = useState(false);
  const title = t("refused_count", { count: edits.length });
  return (
    <>
      <Touchable
        onPress={() => setIsOpen(true)}
        style={[styles.banner, { backgroundColor: colors.surfaceRaised }]}
      >
        <Icon color="error" name="warning" size={20} />
        <Text style={styles.bannerTitle}>{title}</Text>
        <Text color="accent" variant="bodyStrong">
          {t("review")}
        </Text>
      </Touchable>
      {isOpen && <RefusalsDialog edits={edits} onDismiss={() => setIsOpen(false)} title={title} />}
    </>
  );
}

/** Shows the refused edits, or else the count of edits that wait for a connection. */
export function OutboxStatus(): ReactNode {
  const refusedEdits = useSelector(selectEdits).filter((edit) => getSyncState(edit) === "refused");
  const pendingCount = useSelector(selectUnsentEditCount);
  const isDelayed = useSelector(selectIsDelayed);

  if (refusedEdits.length > 0) return <RefusalsBanner edits={refusedEdits} />;
  if (pendingCount === 0 || !isDelayed) return null;
  return <Notice icon="repeat" message={t("pending_count", { count: pendingCount })} />;
}

const styles = StyleSheet.create({
  banner: {
    alignItems: "center",
    borderRadius: radius.input,
    flexDirection: "row",
    gap: space[3],
    minHeight: minTouchSize,
    padding: space[3],
  },
  bannerTitle: { flex: 1 },
  refusal: { gap: space[2] },
});
