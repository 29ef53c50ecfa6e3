import type { ColorName } from "@draftinee/design-tokens";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { useAction } from "@/shared/hooks/use-action";
import { useServices } from "@/shared/runtime/runtime";
import { Text } from "@/shared/ui/text";

import { splitLinks } from "./split-links";

type Props = {
  body: string;
  color: ColorName;
  /** A link takes the touches that would otherwise reach its bubble. */
  onLongPress: () => void;
};

export function MessageText({ body, color, onLongPress }: Props): ReactNode {
  const [openLink] = useAction(useServices().openWebPage);
  return (
    <Text color={color}>
      {splitLinks(body).map(({ text, isLink }, index) =>
        isLink ? (
          <Text
            color={color}
            key={index}
            onLongPress={onLongPress}
            onPress={() => openLink(text)}
            style={styles.link}
          >
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: "underline" },
});
