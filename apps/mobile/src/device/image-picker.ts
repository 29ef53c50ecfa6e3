import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";

import type { UploadFile } from "@/shared/services/services";

const MAX_UPLOAD_WIDTH = 1600;

/** The system picker grants access to the chosen photo alone. The server cannot decode HEIC. */
export async function pickImage(): Promise<UploadFile | null> {
  const asset = (await launchImageLibraryAsync({ mediaTypes: "images" })).assets?.[0];
  if (!asset) return null;

  const manipulation = ImageManipulator.manipulate(asset.uri);
  if (asset.width > MAX_UPLOAD_WIDTH) manipulation.resize({ width: MAX_UPLOAD_WIDTH });
  const image = await manipulation.renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
  return { uri, name: "image.jpg", type: "image/jpeg" };
}
