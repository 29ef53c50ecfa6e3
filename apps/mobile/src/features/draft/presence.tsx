import type { LeagueMember } from "@draftinee/contract/leagues";
import { radius } from "@draftinee/design-tokens";
import { createContext, use, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useTopic } from "@/shared/realtime/use-topic";
import { useColors } from "@/shared/theme/theme";

import { t } from "./translator";

const PresenceContext = createContext<string[]>([]);

export function PresenceProvider({
  leagueId,
  children,
}: {
  leagueId: string;
  children: ReactNode;
}): ReactNode {
  const [userIds, setUserIds] = useState<string[]>([]);
  useTopic(`draft:${leagueId}`, {
    onEvent: (event) => {
      if (event.type === "presence") setUserIds(event.userIds);
    },
    onStatusChange: () => setUserIds([]),
  });
  return <PresenceContext value={userIds}>{children}</PresenceContext>;
}

export function useConnectedUserIds(): string[] {
  return use(PresenceContext);
}

/** A filled dot for a member who is in the room, and a ring for one who is not. */
export function PresenceDot({ member }: { member: LeagueMember }): ReactNode {
  const colors = useColors();
  const isConnected = useConnectedUserIds().includes(member.userId);
  const dotColors = isConnected
    ? { backgroundColor: colors.success, borderColor: colors.success }
    : { borderColor: colors.outline };
  return (
    <View
      accessible
      aria-label={t(isConnected ? "connected" : "not_connected", { name: member.user.displayName })}
      role="img"
      style={[styles.dot, dotColors]}
    />
  );
}

const styles = StyleSheet.create({
  dot: { borderRadius: radius.pill, borderWidth: 1, height: 7, width: 7 },
});
