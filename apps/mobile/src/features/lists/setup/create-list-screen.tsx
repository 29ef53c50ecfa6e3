import { router } from "expo-router";
import type { ReactNode } from "react";

import { useClientId } from "@/shared/hooks/use-client-id";

import { useListEdits } from "../edits/use-list-edits";
import { NEW_LIST_SETTINGS } from "../list-settings";
import { t } from "../translator";
import { ListForm } from "./list-form";

export function CreateListScreen(): ReactNode {
  const listId = useClientId();
  const { saveList } = useListEdits();
  return (
    <ListForm
      initialSettings={NEW_LIST_SETTINGS}
      onSaved={() => router.replace(`/lists/${listId}`)}
      saveSettings={(settings) => saveList({ id: listId, settings, isCreation: true })}
      submitLabel={t("create_list")}
      title={t("new_list")}
    />
  );
}
