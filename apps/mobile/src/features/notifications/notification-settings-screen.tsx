import {
  notificationKindSchema,
  type NotificationSetting,
} from "@draftinee/contract/notifications";
import { space } from "@draftinee/design-tokens";
import type { ReactNode } from "react";
import { useSelector } from "react-redux";

import {
  api,
  useGetNotificationSettingsQuery,
  useUpdateNotificationSettingMutation,
} from "@/shared/api/generated-api";
import { undoOnFailure } from "@/shared/api/undo-on-failure";
import { useAppDispatch, useRuntime } from "@/shared/runtime/runtime";
import { Button } from "@/shared/ui/button";
import { Notice } from "@/shared/ui/notice";
import { QueryView } from "@/shared/ui/query-view";
import { Screen } from "@/shared/ui/screen";
import { ScrollContent } from "@/shared/ui/scroll-content";
import { Section } from "@/shared/ui/section";
import { SwitchField } from "@/shared/ui/switch";

import { DETAILS_BY_KIND, SETTINGS_SECTIONS } from "./notification-kinds";
import { selectPermission } from "./permission-slice";
import { t } from "./translator";
import { requestPermission } from "./use-notification-permission";

function PermissionNotice(): ReactNode {
  const runtime = useRuntime();
  const permission = useSelector(selectPermission);
  if (permission === null || permission === "granted") return null;
  return (
    <>
      <Notice icon="mute" message={t("permission_message")} title={t("permission_title")} />
      {permission === "requestable" ? (
        <Button label={t("permission_request")} onPress={() => requestPermission(runtime)} />
      ) : (
        <Button
          label={t("permission_settings")}
          onPress={runtime.services.notifications.openSystemSettings}
        />
      )}
    </>
  );
}

function KindSwitch({ kind, isEnabled }: NotificationSetting): ReactNode {
  const dispatch = useAppDispatch();
  const [updateSetting] = useUpdateNotificationSettingMutation();

  function saveSetting(shouldEnable: boolean): void {
    const patch = dispatch(
      api.util.updateQueryData("getNotificationSettings", undefined, (settings) => {
        const otherKinds = settings.disabledKinds.filter((disabledKind) => disabledKind !== kind);
        settings.disabledKinds = shouldEnable ? otherKinds : [...otherKinds, kind];
      }),
    );
    undoOnFailure(patch, updateSetting({ body: { kind, isEnabled: shouldEnable } }));
  }

  return (
    <SwitchField
      hint={t(`kind_${kind}_hint`)}
      label={t(`kind_${kind}`)}
      onChange={saveSetting}
      value={isEnabled}
    />
  );
}

export function NotificationSettingsScreen(): ReactNode {
  const settingsQuery = useGetNotificationSettingsQuery();
  return (
    <Screen title={t("settings_title")}>
      <QueryView query={settingsQuery}>
        {({ disabledKinds }) => (
          <ScrollContent>
            <PermissionNotice />
            {SETTINGS_SECTIONS.map((section) => (
              <Section gap={space[2]} key={section} title={t(`section_${section}`)}>
                {notificationKindSchema.options
                  .filter((kind) => DETAILS_BY_KIND[kind].section === section)
                  .map((kind) => (
                    <KindSwitch isEnabled={!disabledKinds.includes(kind)} key={kind} kind={kind} />
                  ))}
              </Section>
            ))}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
