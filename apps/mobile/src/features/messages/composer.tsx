import { minTouchSize, radius, space, textStyles } from "@draftinee/design-tokens";
import { MAX_MESSAGE_LENGTH } from "@draftinee/domain/messages";
import { randomUUID } from "expo-crypto";
import { useRef, type ReactNode } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { useSelector } from "react-redux";

import { usePublishTypingMutation } from "@/shared/api/generated-api";
import { useRuntime } from "@/shared/runtime/runtime";
import { useColors } from "@/shared/theme/theme";
import { FieldMessage } from "@/shared/ui/field-message";
import { Footer } from "@/shared/ui/footer";
import { Icon } from "@/shared/ui/icon";
import { Touchable } from "@/shared/ui/touchable";

import { draftChanged, messageSubmitted, selectDrafts } from "./composer-slice";
import { t } from "./translator";
import { TYPING_INTERVAL_MS } from "./typing-status";

type Props = { conversationId: string; onSubmit: () => void };

export function Composer({ conversationId, onSubmit }: Props): ReactNode {
  const colors = useColors();
  const { socket, store } = useRuntime();
  const [publishTyping] = usePublishTypingMutation();
  const lastTypingEventAt = useRef(0);
  const draft = useSelector(selectDrafts)[conversationId] ?? "";
  const body = draft.trim();
  // A maxLength would silently cut pasted text.
  const excessLength = body.length - MAX_MESSAGE_LENGTH;
  const canSubmit = body !== "" && excessLength <= 0;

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
    <Footer>
      {excessLength > 0 && <FieldMessage error={t("too_long", { count: excessLength })} />}
      <View style={styles.row}>
        <TextInput
          aria-label={t("composer_label")}
          maxFontSizeMultiplier={2}
          multiline
          onChangeText={changeDraft}
          placeholder={t("composer_label")}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.accent}
          style={[
            styles.input,
            {
              backgroundColor: colors.background,
              borderColor: colors.outline,
              color: colors.textPrimary,
            },
          ]}
          value={draft}
        />
        <Touchable
          aria-label={t("send")}
          disabled={!canSubmit}
          onPress={submitMessage}
          style={[
            styles.sendButton,
            { backgroundColor: canSubmit ? colors.action : colors.surfaceRaised },
          ]}
        >
          <Icon color={canSubmit ? "onAction" : "textSecondary"} name="send" />
        </Touchable>
      </View>
    </Footer>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "flex-end", flexDirection: "row", gap: space[2] },
  input: {
    ...textStyles.body,
    borderRadius: minTouchSize / 2,
    borderWidth: 1,
    flex: 1,
    maxHeight: 128,
    minHeight: minTouchSize,
    paddingBottom: 10,
    paddingHorizontal: space[4],
    paddingTop: 10,
  },
  sendButton: {
    alignItems: "center",
    borderRadius: radius.pill,
    height: minTouchSize,
    justifyContent: "center",
    width: minTouchSize,
  },
});
