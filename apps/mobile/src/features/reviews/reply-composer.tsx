import { newReplySchema } from "@draftinee/contract/reviews";
import { space } from "@draftinee/design-tokens";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useCreateReplyMutation } from "@/shared/api/generated-api";
import { useDiscardGuard } from "@/shared/forms/use-discard-guard";
import { useClientId } from "@/shared/hooks/use-client-id";
import { IconButton } from "@/shared/ui/icon-button";
import { TextField } from "@/shared/ui/text-field";

import { t } from "./translator";

type Props = { reviewId: string; onSent: () => void };

/** Sends one reply. Remount it for the next, which needs a new client id. */
export function ReplyComposer({ reviewId, onSent }: Props): ReactNode {
  const id = useClientId();
  const [body, setBody] = useState("");
  const [createReply, { isSuccess, isLoading }] = useCreateReplyMutation();
  const hasText = body.trim() !== "";
  const error = newReplySchema.safeParse({ body }).error?.issues[0]?.message;
  useDiscardGuard({ hasUnsavedInput: hasText, isSaved: isSuccess, onSaved: onSent });

  return (
    <View style={styles.row}>
      <View style={styles.field}>
        <TextField
          dense
          error={hasText ? error : undefined}
          label={t("reply_label")}
          multiline
          onChangeText={setBody}
          placeholder={t("reply_placeholder")}
          style={styles.input}
          value={body}
        />
      </View>
      <IconButton
        color="accent"
        icon="send"
        isDisabled={Boolean(error) || isLoading}
        label={t("send_reply")}
        onPress={() => createReply({ id: reviewId, body: { id, body } }).unwrap()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "flex-end", flexDirection: "row", gap: space[2] },
  field: { flex: 1 },
  input: { maxHeight: 120, minHeight: 0 },
});
