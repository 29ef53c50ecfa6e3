import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { useRenameGroupMutation } from "@/shared/api/generated-api";
import { navigateBack } from "@/shared/navigation/navigate-back";

import { t } from "../translator";
import { GroupTitleForm } from "./group-title-form";

export function RenameGroupScreen(): ReactNode {
  const { id, title = "" } = useLocalSearchParams<{ id: string; title?: string }>();
  const [renameGroup] = useRenameGroupMutation();
  return (
    <GroupTitleForm
      initialTitle={title}
      onSaved={navigateBack}
      saveTitle={(newTitle) => renameGroup({ id, body: { title: newTitle } }).unwrap()}
      screenTitle={t("rename_group")}
      submitLabel={t("save")}
    />
  );
}
