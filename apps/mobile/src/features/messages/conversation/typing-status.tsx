import type { ConversationMember } from "@draftinee/contract/messages";
import { gutter, space } from "@draftinee/design-tokens";
import { useEffect, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useUserTopic } from "@/shared/realtime/use-topic";
import { Text } from "@/shared/ui/text";

import { t } from "../translator";

/** A composer repeats its typing event at this interval. */
export const TYPING_INTERVAL_MS = 3000;
const TYPING_TIMEOUT_MS = 5000;

type Typist = { userId: string; expiresAt: number };
type Props = { conversationId: string; members: ConversationMember[] };

/** Returns the members who are typing, in order of expiry. */
function useTypists(conversationId: string): Typist[] {
  const [typists, setTypists] = useState<Typist[]>([]);

  useUserTopic({
    onEvent: (event) => {
      if (event.type === "typing" && event.conversationId === conversationId) {
        const typist = { userId: event.userId, expiresAt: Date.now() + TYPING_TIMEOUT_MS };
        setTypists((current) => [
          ...current.filter(({ userId }) => userId !== typist.userId),
          typist,
        ]);
      } else if (event.type === "message" && event.conversationId === conversationId) {
        setTypists((current) => current.filter(({ userId }) => userId !== event.message.senderId));
      }
    },
  });

  useEffect(() => {
    const [oldest] = typists;
    if (!oldest) return undefined;
    const timer = setTimeout(
      () => setTypists((current) => current.filter((typist) => typist !== oldest)),
      oldest.expiresAt - Date.now(),
    );
    return () => clearTimeout(timer);
  }, [typists]);

  return typists;
}

/** Keeps its height while nobody types, so that the messages above it do not move. */
export function TypingStatus({ conversationId, members }: Props): ReactNode {
  const typists = useTypists(conversationId);
  const name = members.find(({ userId }) => userId === typists[0]?.userId)?.user.displayName;
  return (
    <View aria-live="polite" style={styles.status}>
      {name ? (
        <Text color="accent" maxFontSizeMultiplier={1.3} numberOfLines={1} variant="caption">
          {t("typing", { count: typists.length, name })}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { height: space[6], justifyContent: "center", paddingHorizontal: gutter },
});
