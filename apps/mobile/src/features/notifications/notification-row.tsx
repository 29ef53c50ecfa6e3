import type { Notification } from "@draftinee/contract/notifications";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Avatar } from "@/features/users/avatar";
import { openPath } from "@/shared/navigation/open-path";
import { Age } from "@/shared/ui/age";
import { IconAvatar } from "@/shared/ui/icon-avatar";
import { ListRow } from "@/shared/ui/list-row";
import { Text } from "@/shared/ui/text";

import { DETAILS_BY_KIND } from "./notification-kinds";
import { t } from "./translator";

type Props = { notification: Notification; isNew: boolean };

export function NotificationRow({ notification, isNew }: Props): ReactNode {
  const { actor, kind, title, body, path, createdAt } = notification;
  return (
    <ListRow
      leading={actor ? <Avatar user={actor} /> : <IconAvatar icon={DETAILS_BY_KIND[kind].icon} />}
      onPress={() => openPath(path)}
      subtitle={body}
      title={title}
      trailing={
        <View style={styles.status}>
          <Text color="textSecondary" variant="caption">
            <Age timestamp={createdAt} />
          </Text>
          {isNew && (
            <Text color="accent" variant="label">
              {t("new")}
            </Text>
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  status: { alignItems: "flex-end" },
});
