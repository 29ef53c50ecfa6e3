import { minTouchSize, space } from "@draftinee/design-tokens";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";

import { formatTime, joinDetails } from "@/shared/i18n/format";
import { useAppDispatch } from "@/shared/runtime/runtime";
import { Icon } from "@/shared/ui/icon";
import { Text } from "@/shared/ui/text";
import { Touchable } from "@/shared/ui/touchable";

import { messageRetried, selectSendQueue, type UnsentMessage } from "../composer-slice";
import { t } from "../translator";
import type { MessageRow } from "./message-rows";

function StatusText({ text }: { text: string }): ReactNode {
  return (
    <Text color="textSecondary" style={styles.text} variant="caption">
      {text}
    </Text>
  );
}

function UnsentStatus({ message }: { message: UnsentMessage }): ReactNode {
  const dispatch = useAppDispatch();
  const isQueued = useSelector(selectSendQueue).includes(message.clientId);
  if (isQueued) return <StatusText text={t("sending")} />;
  return (
    <>
      {message.refusal ? <StatusText text={message.refusal} /> : null}
      <Touchable
        onPress={() => dispatch(messageRetried(message.clientId))}
        style={styles.retryButton}
      >
        <Icon color="error" name="repeat" size={16} />
        <Text color="error" variant="captionStrong">
          {t("not_sent")}
        </Text>
      </Touchable>
    </>
  );
}

/** The line under a bubble: its delivery state, or its time and `readMark`. */
export function MessageStatus({
  row,
  readMark,
}: {
  row: MessageRow;
  readMark?: string;
}): ReactNode {
  const { message, isClusterEnd } = row;
  if (!("id" in message)) return <UnsentStatus message={message} />;
  if (!isClusterEnd) return null;
  return <StatusText text={joinDetails(formatTime(message.createdAt), readMark)} />;
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: space[1], paddingTop: 2 },
  retryButton: {
    alignItems: "center",
    flexDirection: "row",
    gap: space[1],
    minHeight: minTouchSize,
  },
});
