import { minTouchSize, space } from "@draftinee/design-tokens";
import type { ReactNode } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";

import { Avatar } from "@/features/users/avatar";
import { usePolledValue } from "@/shared/hooks/use-polled-value";
import { useColors } from "@/shared/theme/theme";
import { Text } from "@/shared/ui/text";
import { Touchable } from "@/shared/ui/touchable";

import { formatDay } from "../format-chat";
import { t } from "../translator";
import type { MessageRow } from "./message-rows";
import { MessageStatus } from "./message-status";
import { MessageText } from "./message-text";

const AVATAR_SIZE = 30;
const AVATAR_INSET = AVATAR_SIZE + space[2];
const BUBBLE_RADIUS = 20;
const JOINED_CORNER_RADIUS = 6;

type Props = {
  row: MessageRow;
  /** Shows the sender's name and avatar on other members' messages. */
  isGroup: boolean;
  readMark?: string;
  onOpenMenu: (row: MessageRow) => void;
};

function DaySeparator({ timestamp }: { timestamp: string }): ReactNode {
  const day = usePolledValue(() => formatDay(timestamp));
  const lineStyle = [styles.dayLine, { backgroundColor: useColors().divider }];
  return (
    <View style={styles.day}>
      <View style={lineStyle} />
      <Text color="textSecondary" role="heading" variant="label">
        {day}
      </Text>
      <View style={lineStyle} />
    </View>
  );
}

/** The corners on the sender's side are tight, except for the top of a cluster. */
function getCornerStyle({ isOwn, isClusterStart }: MessageRow): ViewStyle {
  const topRadius = isClusterStart ? BUBBLE_RADIUS : JOINED_CORNER_RADIUS;
  return isOwn
    ? { borderTopRightRadius: topRadius, borderBottomRightRadius: JOINED_CORNER_RADIUS }
    : { borderTopLeftRadius: topRadius, borderBottomLeftRadius: JOINED_CORNER_RADIUS };
}

export function MessageBubble({ row, isGroup, readMark, onOpenMenu }: Props): ReactNode {
  const { message, isOwn, isDayStart, isClusterStart, isClusterEnd } = row;
  const { sender, body } = message;
  const colors = useColors();
  const isSenderShown = isGroup && !isOwn;
  const openMenu = (): void => onOpenMenu(row);
  return (
    <View>
      {isDayStart && <DaySeparator timestamp={message.createdAt} />}
      <View
        style={[
          isOwn ? styles.ownMessage : styles.otherMessage,
          isClusterStart && styles.clusterStart,
          isSenderShown && styles.avatarInset,
        ]}
      >
        {isSenderShown && isClusterStart && (
          <Text
            aria-hidden
            color="textSecondary"
            numberOfLines={1}
            style={styles.name}
            variant="captionStrong"
          >
            {sender.displayName}
          </Text>
        )}
        <Touchable
          accessibilityActions={[{ name: "activate", label: t("message_actions") }]}
          aria-label={t("preview", { name: isOwn ? t("you") : sender.displayName, body })}
          onAccessibilityAction={openMenu}
          onAccessibilityTap={openMenu}
          onLongPress={openMenu}
          style={[
            styles.bubble,
            getCornerStyle(row),
            { backgroundColor: isOwn ? colors.action : colors.surfaceRaised },
          ]}
        >
          <MessageText
            body={body}
            color={isOwn ? "onAction" : "textPrimary"}
            onLongPress={openMenu}
          />
          {isSenderShown && isClusterEnd && (
            <View style={styles.avatar}>
              <Avatar size={AVATAR_SIZE} user={sender} />
            </View>
          )}
        </Touchable>
        <MessageStatus readMark={readMark} row={row} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  day: { alignItems: "center", flexDirection: "row", gap: space[3], paddingTop: space[4] },
  dayLine: { flex: 1, height: 1 },
  ownMessage: { alignItems: "flex-end", paddingLeft: space[10], paddingTop: 2 },
  otherMessage: { alignItems: "flex-start", paddingRight: space[10], paddingTop: 2 },
  clusterStart: { paddingTop: space[3] },
  avatarInset: { paddingLeft: AVATAR_INSET },
  name: { paddingBottom: 2, paddingHorizontal: space[1] },
  bubble: {
    borderRadius: BUBBLE_RADIUS,
    justifyContent: "center",
    maxWidth: "100%",
    minHeight: minTouchSize,
    minWidth: minTouchSize,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  avatar: { bottom: 0, left: -AVATAR_INSET, position: "absolute" },
});
