import { newReplySchema } from "@draftinee/contract/reviews";
import { useState, type ReactNode } from "react";

import { useCreateReplyMutation } from "@/shared/api/generated-api";
import { useDiscardGuard } from "@/shared/forms/use-discard-guard";
import { useClientId } from "@/shared/hooks/use-client-id";
import { ComposerBar } from "@/shared/ui/composer-bar";

import { t } from "./translator";

type Props = { reviewId: string; onSent: () => void };

/** Sends one reply. Remount it for the next, which needs a new client id. */
export function ReplyComposer({ reviewId, onSent }: Props): ReactNode {
  const id = useClientId();
  const [body, setBody] = useState("");
  const [createReply, { isSuccess }] = useCreateReplyMutation();
  const hasText = body.trim() !== "";
  useDiscardGuard({ hasUnsavedInput: hasText, isSaved: isSuccess, onSaved: onSent });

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
