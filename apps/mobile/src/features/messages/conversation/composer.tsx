import { MAX_MESSAGE_LENGTH } from "@draftinee/domain/messages";
import { randomUUID } from "expo-crypto";
import { useRef, type ReactNode } from "react";
import { useSelector } from "react-redux";

import { usePublishTypingMutation } from "@/shared/api/generated-api";
import { useRuntime } from "@/shared/runtime/runtime";
import { ComposerBar } from "@/shared/ui/composer-bar";

import { draftChanged, messageSubmitted, selectDrafts } from "../composer-slice";
import { t } from "../translator";
import { TYPING_INTERVAL_MS } from "./typing-status";

type Props = { conversationId: string; onSubmit: () => void };

export function Composer({ conversationId, onSubmit }: Props): ReactNode {
  const { socket, store } = useRuntime();
  const [publishTyping] = usePublishTypingMutation();
  const lastTypingEventAt = useRef(0);
  const draft = useSelector(selectDrafts)[conversationId] ?? "";
  const body = draft.trim();
  const excessLength = body.length - MAX_MESSAGE_LENGTH;

  function changeDraft(text: string): void {
    store.dispatch(draftChanged({ conversationId, text }));
    const now = socket.serverClock.getTime();
    if (!text || now - lastTypingEventAt.current < TYPING_INTERVAL_MS) return;
    lastTypingEventAt.current = now;
    void publishTyping({ id: conversationId });
  }

  function submitMessage(): void {
    const createdAt = new Date(socket.serverClock.getTime()).toISOString();
    store.dispatch(messageSubmitted({ clientId: randomUUID(), conversationId, body, createdAt }));
    lastTypingEventAt.current = 0;
    onSubmit();
  }

  return (
    <ComposerBar
      error={excessLength > 0 ? t("too_long", { count: excessLength }) : undefined}
      label={t("composer_label")}
      onChangeText={changeDraft}
      onSend={submitMessage}
      sendLabel={t("send")}
      value={draft}
    />
  );
}
