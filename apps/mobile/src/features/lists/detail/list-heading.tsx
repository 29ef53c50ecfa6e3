import { minTouchSize, space } from "@draftinee/design-tokens";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Avatar } from "@/features/users/avatar";
import { joinDetails } from "@/shared/i18n/format";
import { OutboxStatus } from "@/shared/outbox/outbox-status";
import { useColors } from "@/shared/theme/theme";
import { Icon } from "@/shared/ui/icon";
import { Text } from "@/shared/ui/text";
import { Touchable } from "@/shared/ui/touchable";

import type { LocalList } from "../edits/apply-list-edits";
import { t } from "../translator";
import { WatchedProgress } from "./watched-progress";

const MAX_DISPLAY_TITLE_LENGTH = 48;

function CollaboratorsLink({ list }: { list: LocalList }): ReactNode {
  const count = list.collaborators.length;
  return (
    <Touchable
      onPress={() => router.navigate(`/lists/${list.id}/${count > 0 ? "collaborators" : "invite"}`)}
      style={styles.link}
    >
      <Icon color="accent" name={count > 0 ? "group" : "personAdd"} size={18} />
      <Text color="accent" style={styles.linkText} variant="captionStrong">
        {count > 0 ? t("collaborator_count", { count }) : t("invite_collaborators")}
      </Text>
    </Touchable>
  );
}

export function ListHeading({ list }: { list: LocalList }): ReactNode {
  const { title, description, owner } = list;
  const colors = useColors();
  return (
    <View style={[styles.heading, { borderBottomColor: colors.divider }]}>
      <Text color="accent" variant="label">
        {joinDetails(
          t(list.ranked ? "ranked_list" : "list"),
          t("film_count", { count: list.itemCount }),
          list.canEdit && t(`visibility_${list.visibility}`),
        )}
      </Text>
      <Text role="heading" variant={title.length > MAX_DISPLAY_TITLE_LENGTH ? "title" : "display"}>
        {title}
      </Text>
      {description ? <Text color="textSecondary">{description}</Text> : null}
      <View style={styles.links}>
        <Touchable onPress={() => router.navigate(`/users/${owner.id}`)} style={styles.link}>
          <Avatar size={26} user={owner} />
          <Text style={styles.linkText} variant="captionStrong">
            {owner.displayName}
          </Text>
        </Touchable>
        {list.collaborative && list.canEdit && <CollaboratorsLink list={list} />}
      </View>
      <WatchedProgress list={list} />
      {list.canEdit && <OutboxStatus />}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { borderBottomWidth: 1, gap: space[1], paddingBottom: space[2] },
  links: {
    columnGap: space[4],
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
  },
  link: {
    alignItems: "center",
    flexDirection: "row",
    gap: space[2],
    maxWidth: "100%",
    minHeight: minTouchSize,
  },
  linkText: { flexShrink: 1 },
});
