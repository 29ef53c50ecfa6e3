import type { ReactNode } from "react";

import { useRouteId } from "@/shared/hooks/use-route-id";
import { QueryView } from "@/shared/ui/query-view";
import { Screen } from "@/shared/ui/screen";

import { useListEdits } from "../edits/use-list-edits";
import { t } from "../translator";
import { useList } from "../use-list";
import { MoviePicker } from "./movie-picker";

export function AddListMoviesScreen(): ReactNode {
  const { listQuery } = useList(useRouteId());
  const { addItem, removeItem } = useListEdits();
  return (
    <Screen title={t("add_films")}>
      <QueryView query={listQuery}>
        {(list) => (
          <MoviePicker
            loadedItems={list.items}
            onAdd={(movie) => addItem(list, movie)}
            onRemove={(movie) => removeItem(list, movie)}
          />
        )}
      </QueryView>
    </Screen>
  );
}
