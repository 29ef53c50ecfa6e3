import { canRemoveListItem } from "@draftinee/domain/lists";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { formatRelease } from "@/features/movies/format-movie";
import { MoviePoster } from "@/features/movies/movie-poster";
import { MovieRow } from "@/features/movies/movie-row";
import { joinDetails } from "@/shared/i18n/format";
import { useRowDetails } from "@/shared/outbox/use-row-details";
import { useCurrentUser } from "@/shared/session/use-current-user";
import { MenuButton, type MenuAction } from "@/shared/ui/action-menu";
import { Text } from "@/shared/ui/text";

import type { LocalList, LocalListItem } from "../edits/apply-list-edits";
import { useListEdits } from "../edits/use-list-edits";
import { t } from "../translator";
import { WatchedBadge } from "./watched-badge";

type Props = { list: LocalList; item: LocalListItem; index: number };

function ItemMenu({ list, item, index }: Props): ReactNode {
  const { movie } = item;
  const { moveItem, moveItemToEnd, removeItem } = useListEdits();
  const canRemove = canRemoveListItem(useCurrentUser().id, list, item);
  const actions: MenuAction[] = [
    { label: t("move_to_top"), icon: "up", onPress: () => moveItem(list, index, 0) },
    { label: t("move_to_bottom"), icon: "down", onPress: () => moveItemToEnd(list, movie) },
    {
      label: t("remove_from_list"),
      icon: "delete",
      isDestructive: true,
      disabledReason: canRemove ? undefined : t("remove_own_only"),
      onPress: () => removeItem(list, movie),
    },
  ];
  return <MenuButton actions={actions} isPlain title={t("item_options", { title: movie.title })} />;
}

function describeAddition({ addedBy, addedByName }: LocalListItem, userId: string): string | null {
  if (addedBy === userId) return t("added_by_you");
  return addedByName && t("added_by", { name: addedByName });
}

export function ListItemRow({
  dragHandle,
  ...props
}: Props & { dragHandle?: ReactNode }): ReactNode {
  const { list, item, index } = props;
  const { movie } = item;
  const userId = useCurrentUser().id;
  const credit = list.collaborative ? describeAddition(item, userId) : movie.directorNames[0];
  return (
    <MovieRow
      actions={
        <>
          {list.canEdit && <ItemMenu key={movie.id} {...props} />}
          {dragHandle}
        </>
      }
      leading={
        <>
          {list.ranked && (
            <Text
              color={index === 0 ? "rating" : "textSecondary"}
              maxFontSizeMultiplier={1.3}
              style={styles.rank}
              variant="figure"
            >
              {index + 1}
            </Text>
          )}
          <View>
            <MoviePoster movie={movie} />
            {item.isWatched && <WatchedBadge />}
          </View>
        </>
      }
      movie={movie}
      subtitle={useRowDetails(joinDetails(formatRelease(movie), credit), item.syncState)}
      // With two buttons, a narrow row has no room for the score.
      {...(dragHandle ? { trailing: null } : {})}
    />
  );
}

const styles = StyleSheet.create({
  rank: { minWidth: 20 },
});
