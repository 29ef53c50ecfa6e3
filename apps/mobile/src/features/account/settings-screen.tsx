import { router } from "expo-router";
import type { ReactNode } from "react";
import { useSelector } from "react-redux";

import { UserRow } from "@/features/users/user-row";
import { useAppDispatch } from "@/shared/runtime/runtime";
import { useCurrentUser } from "@/shared/session/use-current-user";
import {
  selectThemePreference,
  themeSelected,
  type ThemePreference,
} from "@/shared/theme/theme-slice";
import { ChipGroup } from "@/shared/ui/chip-group";
import { LinkRow } from "@/shared/ui/link-row";
import { Screen } from "@/shared/ui/screen";
import { ScrollContent } from "@/shared/ui/scroll-content";
import { Section } from "@/shared/ui/section";

import { LegalPageRow } from "./legal-page-row";
import { SignOutRow } from "./sign-out-row";
import { t } from "./translator";

const THEME_PREFERENCES: ThemePreference[] = ["dark", "light", "system"];

export function SettingsScreen(): ReactNode {
  const user = useCurrentUser();
  const dispatch = useAppDispatch();
  const themePreference = useSelector(selectThemePreference);
  return (
    <Screen title={t("title")}>
      <ScrollContent>
        <UserRow onPress={undefined} subtitle={user.email} user={user} />
        <Section title={t("theme")}>
          <ChipGroup
            label={t("theme")}
            onChange={(preference) => dispatch(themeSelected(preference))}
            options={THEME_PREFERENCES.map((value) => ({ value, label: t(value) }))}
            value={themePreference}
          />
        </Section>
        <Section title={t("preferences")}>
          <LinkRow
            icon="bell"
            onPress={() => router.navigate("/settings/notifications")}
            title={t("notifications")}
          />
          <LinkRow
            icon="chat"
            onPress={() => router.navigate("/settings/messages")}
            title={t("messages")}
          />
          <LinkRow
            icon="block"
            onPress={() => router.navigate("/settings/blocked")}
            title={t("blocked_members")}
          />
          <LinkRow
            icon="download"
            onPress={() => router.navigate("/imports")}
            title={t("imports")}
          />
        </Section>
        <Section title={t("app_name")}>
          <LinkRow
            icon="info"
            onPress={() => router.navigate("/settings/about")}
            title={t("about")}
          />
          <LegalPageRow icon="document" path="/terms" title={t("terms")} />
          <LegalPageRow icon="lock" path="/privacy" title={t("privacy")} />
          <LegalPageRow icon="edit" path="/terms#contact" title={t("contact")} />
        </Section>
        <Section title={t("account")}>
          <SignOutRow scope="device" />
          <SignOutRow scope="everywhere" />
          <LinkRow
            icon="delete"
            onPress={() => router.navigate("/settings/delete-account")}
            title={t("delete_account")}
            titleColor="error"
          />
        </Section>
      </ScrollContent>
    </Screen>
  );
}
