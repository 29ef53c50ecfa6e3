import { space } from "@draftinee/design-tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "./button";
import { Illustration, type IllustrationName } from "./illustration";
import { Text } from "./text";

type Props = {
  illustration: IllustrationName;
  title: string;
  message: string;
  action?: { label: string; onPress: () => unknown };
};

export function EmptyState({ illustration, title, message, action }: Props): ReactNode {
  return (
    <View style={styles.container}>
      <Illustration name={illustration} />
      <Text align="center" role="heading" variant="title">
        {title}
      </Text>
      <Text align="center" color="textSecondary">
        {message}
      </Text>
      {action && <Button {...action} isCompact style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: "center",
    gap: space[2],
    paddingHorizontal: space[5],
    paddingVertical: space[8],
  },
  action: { marginTop: space[3], maxWidth: "100%", minWidth: 140 },
});
