import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { useServices } from "@/shared/runtime/runtime";

/** Covers its parent once loaded, so the parent shows while it loads and if it fails. */
export function RemoteImage({ url }: { url: string | null | undefined }): ReactNode {
  const { apiUrl } = useServices();
  if (!url) return null;
  return (
    <Image
      accessibilityLabel=""
      contentFit="cover"
      recyclingKey={url}
      source={url.startsWith("/") ? apiUrl + url : url}
      style={StyleSheet.absoluteFill}
      transition={150}
    />
  );
}
