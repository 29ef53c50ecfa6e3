import type { Download, PickedDocument } from "@/shared/services/services";

export function pickFile(accept: string): Promise<File | null> {
  const input = Object.assign(document.createElement("input"), { type: "file", accept });
  return new Promise((resolve) => {
    input.addEventListener("change", () => resolve(input.files?.[0] ?? null));
    input.addEventListener("cancel", () => resolve(null));
    input.click();
  });
}

export async function pickDocument(): Promise<PickedDocument | null> {
  const file = await pickFile("*/*");
  return file && { file, name: file.name, sizeBytes: file.size };
}

export async function saveDownload({ url, token, fileName }: Download): Promise<void> {
  const response = await fetch(url, { headers: { Authorization: `Bearer ${token}` } });
  if (!response.ok) throw new Error(`GET ${url} returned ${response.status}`);
  const href = URL.createObjectURL(await response.blob());
  Object.assign(document.createElement("a"), { href, download: fileName }).click();
}
