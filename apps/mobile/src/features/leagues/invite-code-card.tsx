import type { League } from "@draftinee/contract/leagues";
import { buildShareUrl } from "@draftinee/domain/links";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useServices } from "@/shared/runtime/runtime";
import { Button } from "@/shared/ui/button";
import { ButtonRow } from "@/shared/ui/button-row";
import { Card } from "@/shared/ui/card";
import { IconButton } from "@/shared/ui/icon-button";
import { InviteCode } from "@/shared/ui/invite-code";
import { Text } from "@/shared/ui/text";
import { showToast } from "@/shared/ui/toast";

import { t } from "./translator";

export function InviteCodeCard({ league }: { league: League }): ReactNode {
  const { id, name, inviteCode } = league;
  const { apiUrl, copyText, shareText } = useServices();
  const url = buildShareUrl(apiUrl, "leagues", inviteCode);

  async function copyCode(): Promise<void> {
    await copyText(inviteCode);
    showToast(t("code_copied"));
  }

  return (
    <Card>
      <View style={styles.row}>
        <View style={styles.text}>
          <Text color="accent" variant="label">
            {t("invite_code")}
          </Text>
          <InviteCode code={inviteCode} />
        </View>
        <IconButton icon="copy" label={t("copy_code")} onPress={copyCode} />
      </View>
      <ButtonRow>
        <Button
          isCompact
          label={t("share_code")}
          onPress={() => shareText(t("share_message", { league: name, url, inviteCode }))}
          variant="secondary"
        />
        <Button
          isCompact
          label={t("invite_title")}
          onPress={() => router.navigate(`/leagues/${id}/invite`)}
          variant="secondary"
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "center", flexDirection: "row" },
  text: { flex: 1 },
});
