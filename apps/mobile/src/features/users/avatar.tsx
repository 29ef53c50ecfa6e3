import type { UserSummary } from "@draftinee/contract/users";
import { fontFamilies, radius, themeColors } from "@draftinee/design-tokens";
import type { ReactNode } from "react";
import { StyleSheet, Text, View } from "react-native";

import { getArtwork, getInitial } from "@/shared/ui/artwork";
import { RemoteImage } from "@/shared/ui/remote-image";

type Props = { user: Pick<UserSummary, "id" | "displayName" | "photoUrl">; size?: number };

export function Avatar({ user, size = 40 }: Props): ReactNode {
  const [backgroundColor] = getArtwork(user.id).gradient;
  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor, height: size, width: size }]}>
      <Text allowFontScaling={false} style={[styles.initial, { fontSize: size * 0.48 }]}>
        {getInitial(user.displayName)}
      </Text>
      <RemoteImage url={user.photoUrl} />
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: "center",
    borderRadius: radius.pill,
    justifyContent: "center",
    overflow: "hidden",
  },
  initial: { color: themeColors.dark.onAction, fontFamily: fontFamilies.heading },
});
