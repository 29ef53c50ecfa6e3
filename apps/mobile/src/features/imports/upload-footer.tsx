import { UPLOAD_TOO_LARGE_MESSAGE } from "@draftinee/contract/imports";
import { MAX_UPLOAD_BYTES } from "@draftinee/domain/imports";
import { randomUUID } from "expo-crypto";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";

import { getErrorMessage } from "@/shared/api/api-error";
import { useAnnouncement } from "@/shared/hooks/use-announcement";
import { useServices } from "@/shared/runtime/runtime";
import { Button } from "@/shared/ui/button";
import { Footer } from "@/shared/ui/footer";
import { Notice } from "@/shared/ui/notice";

import { useUploadImportFileMutation } from "./import-api";
import { t } from "./translator";

/** A refusal says how to fix the file, so it stays on screen rather than in a toast. */
export function UploadFooter(): ReactNode {
  const { pickDocument } = useServices();
  const [uploadFile, { isLoading: isUploading }] = useUploadImportFileMutation();
  const [errorMessage, setErrorMessage] = useState<string>();
  useAnnouncement(errorMessage);

  async function chooseFile(): Promise<void> {
    const document = await pickDocument();
    if (!document) return;
    if ((document.sizeBytes ?? 0) > MAX_UPLOAD_BYTES) {
      setErrorMessage(UPLOAD_TOO_LARGE_MESSAGE);
      return;
    }

    setErrorMessage(undefined);
    const { data: summary, error } = await uploadFile({ id: randomUUID(), file: document.file });
    if (summary) router.navigate(`/imports/${summary.id}`);
    else setErrorMessage(getErrorMessage(error));
  }

  return (
    <Footer>
      {errorMessage ? <Notice message={errorMessage} /> : null}
      <Button label={t(isUploading ? "uploading" : "choose_file")} onPress={chooseFile} />
    </Footer>
  );
}
