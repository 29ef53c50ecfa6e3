import type { ReactNode } from "react";

import { useRouteId } from "@/shared/hooks/use-route-id";
import { navigateBack } from "@/shared/navigation/navigate-back";
import { QueryStatusScreen } from "@/shared/ui/query-status-screen";

import { useListEdits } from "../edits/use-list-edits";
import { getListSettings } from "../list-settings";
import { t } from "../translator";
import { useList } from "../use-list";
import { ListForm } from "./list-form";

export function EditListScreen(): ReactNode {
  const listId = useRouteId();
  const { listQuery } = useList(listId);
  const { saveList } = useListEdits();

  if (!listQuery.data) return <QueryStatusScreen query={listQuery} title={t("edit_list")} />;
  return (
    <ListForm
      initialSettings={getListSettings(listQuery.data)}
      onSaved={navigateBack}
      saveSettings={(settings) => saveList({ id: listId, settings, isCreation: false })}
      submitLabel={t("save")}
      title={t("edit_list")}
    />
  );
}
