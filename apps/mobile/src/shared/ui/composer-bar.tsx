import { minTouchSize, radius, space, textStyles } from "@draftinee/design-tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useAction } from "@/shared/hooks/use-action";
import { useColors } from "@/shared/theme/theme";

import { FieldMessage } from "./field-message";
import { Footer } from "./footer";
import { Icon } from "./icon";
import { TextInput } from "./text-input";
import { Touchable } from "./touchable";

type Props = {
  label: string;
  sendLabel: string;
  value: string;
  /** Disables sending. The field has no `maxLength`, which would silently cut pasted text. */
  error?: string;
  onChangeText: (text: string) => void;
  /** A returned promise blocks further presses until it settles. A rejection shows a toast. */
  onSend: () => unknown;
};

/** A `Footer` with a growing text field and a send button. */
export function ComposerBar(props: Props): ReactNode {
  const { label, sendLabel, value, error, onChangeText, onSend } = props;
  const colors = useColors();
  const [sendText, isSending] = useAction(onSend);
  const canSend = value.trim() !== "" && !error && !isSending;
  const inputColors = { backgroundColor: colors.background, borderColor: colors.outline };
  const buttonColors = { backgroundColor: canSend ? colors.action : colors.surfaceRaised };

  return (
    <Footer>
      <FieldMessage error={error} />
      <View style={styles.row}>
        <TextInput
          label={label}
          multiline
          onChangeText={onChangeText}
          style={[styles.input, inputColors]}
          value={value}
        />
        <Touchable
          aria-label={sendLabel}
          disabled={!canSend}
          onPress={() => sendText()}
          style={[styles.sendButton, buttonColors]}
        >
          <Icon color={canSend ? "onAction" : "textSecondary"} name="send" />
        </Touchable>
      </View>
    </Footer>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "flex-end", flexDirection: "row", gap: space[2] },
  input: {
    borderRadius: minTouchSize / 2,
    borderWidth: 1,
    lineHeight: textStyles.body.lineHeight,
    maxHeight: 128,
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
