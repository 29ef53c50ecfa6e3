import { space } from "@draftinee/design-tokens";
import type { ComponentProps, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/shared/ui/icon-button";

import { UnreadBadge } from "./unread-badge";

/** `label` should state `count`, since a screen reader skips the badge. */
type Props = ComponentProps<typeof IconButton> & { count: number };

export function UnreadButton({ count, ...button }: Props): ReactNode {
  return (
    <View>
      <IconButton {...button} />
      <View aria-hidden style={styles.badge}>
        <UnreadBadge count={count} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { pointerEvents: "none", position: "absolute", right: -space[1], top: -space[1] },
});
