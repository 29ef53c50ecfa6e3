import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { Download, PickedDocument } from "@/shared/services/services";

/** Offers every file type, since Android's providers report CSV files under several. */
export async function pickDocument(): Promise<PickedDocument | null> {
  const asset = (await getDocumentAsync()).assets?.[0];
  if (!asset) return null;
  const { uri, name, size, mimeType } = asset;
  return {
    file: { uri, name, type: mimeType ?? "application/octet-stream" },
    name,
    sizeBytes: size,
  };
}

export async function shareDownload({ url, token, fileName, mimeType }: Download): Promise<void> {
  const file = await File.downloadFileAsync(url, new File(Paths.cache, fileName), {
    headers: { Authorization: `Bearer ${token}` },
    idempotent: true,
  });
  await shareAsync(file.uri, { mimeType });
}
