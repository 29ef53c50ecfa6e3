import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useDeleteAccountMutation } from "@/shared/api/generated-api";
import { useRuntime } from "@/shared/runtime/runtime";
import { clearSession } from "@/shared/session/session";
import { Button } from "@/shared/ui/button";
import { useConfirmation } from "@/shared/ui/confirmation";
import { Footer } from "@/shared/ui/footer";
import { LinkRow } from "@/shared/ui/link-row";
import { Notice } from "@/shared/ui/notice";
import { Screen } from "@/shared/ui/screen";
import { ScrollContent } from "@/shared/ui/scroll-content";
import { Section } from "@/shared/ui/section";
import { Text } from "@/shared/ui/text";
import { showToast } from "@/shared/ui/toast";

import { LegalPageRow } from "./legal-page-row";
import { t } from "./translator";

export function DeleteAccountScreen(): ReactNode {
  const runtime = useRuntime();
  const confirmAction = useConfirmation();
  const [deleteAccount] = useDeleteAccountMutation();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t("delete_title"),
      message: t("delete_warning"),
      confirmLabel: t("delete_confirm"),
    });
    if (!isConfirmed) return;
    await deleteAccount().unwrap();
    await clearSession(runtime);
    showToast(t("account_deleted"));
  }

  return (
    <Screen title={t("delete_account")}>
      <ScrollContent>
        <Notice message={t("delete_warning")} />
        <Section title={t("deleted_data")}>
          <Text>{t("deleted_data_message")}</Text>
        </Section>
        <Section title={t("retained_data")}>
          <Text>{t("retained_data_message")}</Text>
        </Section>
        <View>
          <LinkRow
            icon="download"
            onPress={() => router.navigate("/imports")}
            title={t("export_first")}
          />
          <LegalPageRow icon="document" path="/delete-account" title={t("deletion_details")} />
        </View>
      </ScrollContent>
      <Footer>
        <Button label={t("delete_submit")} onPress={confirmDeletion} variant="destructive" />
      </Footer>
    </Screen>
  );
}
