import { messageSettingsSchema, type MessageSettings } from "@draftinee/contract/messages";
import type { ReactNode } from "react";

import {
  api,
  useGetMessageSettingsQuery,
  useUpdateMessageSettingsMutation,
} from "@/shared/api/generated-api";
import { undoOnFailure } from "@/shared/api/undo-on-failure";
import { useAppDispatch } from "@/shared/runtime/runtime";
import { ChipGroup } from "@/shared/ui/chip-group";
import { QueryView } from "@/shared/ui/query-view";
import { Screen } from "@/shared/ui/screen";
import { ScrollContent } from "@/shared/ui/scroll-content";
import { Text } from "@/shared/ui/text";

import { t } from "./translator";

const POLICIES = messageSettingsSchema.shape.messagePolicy.options;

export function MessageSettingsScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const settingsQuery = useGetMessageSettingsQuery();
  const [updateMessageSettings] = useUpdateMessageSettingsMutation();

  function saveSettings(body: MessageSettings): void {
    const patch = dispatch(api.util.updateQueryData("getMessageSettings", undefined, () => body));
    undoOnFailure(patch, updateMessageSettings({ body }));
  }

  return (
    <Screen title={t("settings_title")}>
      <QueryView query={settingsQuery}>
        {({ messagePolicy }) => (
          <ScrollContent>
            <ChipGroup
              label={t("settings_title")}
              onChange={(value) => saveSettings({ messagePolicy: value })}
              options={POLICIES.map((value) => ({ value, label: t(`policy_${value}`) }))}
              value={messagePolicy}
            />
            <Text color="textSecondary">{t(`policy_${messagePolicy}_hint`)}</Text>
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
