import { space } from "@draftinee/design-tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "./text";

const MAX_DISPLAY_TITLE_LENGTH = 28;

type Props = {
  poster: ReactNode;
  title: string;
  /** The lines under the title. */
  children: ReactNode;
};

/** The top of a detail screen: a poster beside a title. */
export function PosterHeading({ poster, title, children }: Props): ReactNode {
  return (
    <View style={styles.heading}>
      {poster}
      <View style={styles.text}>
        <Text
          role="heading"
          variant={title.length > MAX_DISPLAY_TITLE_LENGTH ? "title" : "display"}
        >
          {title}
        </Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: "flex-end", flexDirection: "row", gap: space[4], paddingBottom: space[1] },
  text: { flex: 1 },
});
