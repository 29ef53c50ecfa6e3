import type { Pool } from "@draftinee/contract/pools";
import { radius, space, themeColors } from "@draftinee/design-tokens";
import { buildShareUrl } from "@draftinee/domain/links";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";

import { useServices } from "@/shared/runtime/runtime";
import { Button } from "@/shared/ui/button";
import { ButtonRow } from "@/shared/ui/button-row";
import { InviteCode } from "@/shared/ui/invite-code";
import { Sheet } from "@/shared/ui/sheet";
import { Text } from "@/shared/ui/text";
import { showToast } from "@/shared/ui/toast";

import { t } from "./translator";

const QR_CODE_SIZE = 184;

export function InviteSheet({ pool, onDismiss }: { pool: Pool; onDismiss: () => void }): ReactNode {
  const { apiUrl, copyText, shareText } = useServices();
  const { name, inviteCode } = pool;
  const url = buildShareUrl(apiUrl, "pools", inviteCode);
  const footer = (
    <ButtonRow>
      <Button
        label={t("copy_code")}
        onPress={() => copyText(inviteCode).then(() => showToast(t("code_copied")))}
        variant="secondary"
      />
      <Button
        label={t("share_link")}
        onPress={() => shareText(t("share_message", { pool: name, url, inviteCode }))}
      />
    </ButtonRow>
  );
  return (
    <Sheet footer={footer} onDismiss={onDismiss} overline={t("invite")} title={name}>
      <View accessible aria-label={t("qr_code")} role="img" style={styles.qrCode}>
        <QRCode
          backgroundColor={themeColors.light.surface}
          color={themeColors.light.textPrimary}
          size={QR_CODE_SIZE}
          value={url}
        />
      </View>
      <InviteCode align="center" code={inviteCode} />
      <Text align="center" color="textSecondary" variant="caption">
        {t("qr_hint")}
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Cameras need dark modules inside a light margin, so the code is the same in both themes.
  qrCode: {
    alignSelf: "center",
    backgroundColor: themeColors.light.surface,
    borderRadius: radius.card,
    padding: space[6],
  },
});
