import { space } from "@draftinee/design-tokens";
import { useState, type ReactNode } from "react";
import { useSelector } from "react-redux";

import { useAnnouncement } from "@/shared/hooks/use-announcement";
import { formatIsoDate } from "@/shared/i18n/format";
import { useServices } from "@/shared/runtime/runtime";
import { selectToken } from "@/shared/session/session-slice";
import { Button } from "@/shared/ui/button";
import { Notice } from "@/shared/ui/notice";
import { Section } from "@/shared/ui/section";
import { Text } from "@/shared/ui/text";

import { t } from "./translator";

export function ExportSection(): ReactNode {
  const { apiUrl, shareDownload } = useServices();
  const token = useSelector(selectToken) ?? "";
  const [hasFailed, setHasFailed] = useState(false);
  useAnnouncement(hasFailed ? t("failed") : undefined);

  async function shareExport(): Promise<void> {
    setHasFailed(false);
    await shareDownload({
      url: `${apiUrl}/me/export`,
      token,
      fileName: `draftinee-${formatIsoDate(new Date())}.zip`,
      mimeType: "application/zip",
    }).catch(() => setHasFailed(true));
  }

  return (
    <Section gap={space[3]} title={t("title")}>
      <Text color="textSecondary">{t("message")}</Text>
      {hasFailed && <Notice message={t("failed")} />}
      <Button
        icon="share"
        isCompact
        label={t("submit")}
        onPress={shareExport}
        variant="secondary"
      />
    </Section>
  );
}
