import { newReplySchema } from "@draftinee/contract/reviews";
import { randomUUID } from "expo-crypto";
import { useState, type ReactNode } from "react";

import { useCreateReplyMutation } from "@/shared/api/generated-api";
import { useDiscardGuard } from "@/shared/forms/use-discard-guard";
import { ComposerBar } from "@/shared/ui/composer-bar";

import { t } from "./translator";

type Props = { reviewId: string; onSent: (replyId: string) => void };

export function ReplyComposer({ reviewId, onSent }: Props): ReactNode {
  const [id, setId] = useState(randomUUID);
  const [body, setBody] = useState("");
  const [createReply, { isSuccess, originalArgs, reset }] = useCreateReplyMutation();
  const hasText = body.trim() !== "";

  function startNextReply(): void {
    onSent(id);
    setId(randomUUID());
    // Keeps what the user typed while the reply was being sent.
    setBody((text) => text.replace(originalArgs?.body.body ?? "", "").trimStart());
    reset();
  }

  useDiscardGuard({ hasUnsavedInput: hasText, isSaved: isSuccess, onSaved: startNextReply });

  return (
    <ComposerBar
      error={hasText ? newReplySchema.safeParse({ body }).error?.issues[0]?.message : undefined}
      label={t("reply_label")}
      onChangeText={setBody}
      onSend={() => createReply({ id: reviewId, body: { id, body } }).unwrap()}
      sendLabel={t("send_reply")}
      value={body}
    />
  );
}
