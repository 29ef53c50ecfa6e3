import type { Filmmaker } from "@draftinee/contract/movies";
import { gutter, space } from "@draftinee/design-tokens";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";

import { Avatar } from "@/features/users/avatar";
import { Section } from "@/shared/ui/section";
import { Text } from "@/shared/ui/text";
import { Touchable } from "@/shared/ui/touchable";

import { t } from "./translator";

const ACTOR_WIDTH = 80;
/** The limit that `Text` applies. */
const MAX_FONT_SCALE = 2;

export function MovieCast({ credits }: { credits: Filmmaker[] }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const actors = credits.filter(({ role }) => role === "actor");
  if (actors.length === 0) return null;

  return (
    <Section title={t("cast")}>
      <ScrollView
        contentContainerStyle={styles.content}
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
      >
        {actors.map(({ id, name, photoUrl }) => (
          <Touchable
            key={id}
            onPress={() => router.navigate(`/filmmakers/${id}`)}
            role="link"
            style={[styles.actor, { width: ACTOR_WIDTH * Math.min(fontScale, MAX_FONT_SCALE) }]}
          >
            <Avatar size={60} user={{ id, displayName: name, photoUrl }} />
            <Text align="center" numberOfLines={3} variant="caption">
              {name}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
    </Section>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -gutter },
  content: { gap: space[1], paddingHorizontal: gutter / 2, paddingTop: space[2] },
  actor: { alignItems: "center", gap: space[1] },
});
