import type { Profile } from "@draftinee/contract/profiles";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { SharedValue } from "react-native-reanimated";

import { useColors } from "@/shared/theme/theme";
import { getArtwork } from "@/shared/ui/artwork";
import { RemoteImage } from "@/shared/ui/remote-image";
import { ScrollingBackdrop } from "@/shared/ui/scrolling-backdrop";

type BannerOwner = Pick<Profile, "id" | "bannerUrl">;

/** Fills its parent with the user's banner, over a gradient chosen from their id. */
export function BannerImage({ user }: { user: BannerOwner }): ReactNode {
  const [startColor] = getArtwork(`${user.id}:start`).gradient;
  const [endColor] = getArtwork(`${user.id}:end`).gradient;
  return (
    <>
      <LinearGradient
        colors={[startColor, endColor]}
        end={{ x: 1, y: 0.5 }}
        start={{ x: 0, y: 0 }}
        style={StyleSheet.absoluteFill}
      />
      <RemoteImage url={user.bannerUrl} />
    </>
  );
}

type Props = { user: BannerOwner; scrollOffset: SharedValue<number> };

export function BannerBackdrop({ user, scrollOffset }: Props): ReactNode {
  const { background } = useColors();
  return (
    <ScrollingBackdrop heightBelowStatusBar={170} scrollOffset={scrollOffset}>
      <BannerImage user={user} />
      <LinearGradient
        colors={[`${background}26`, `${background}80`, `${background}D9`, background]}
        locations={[0, 0.45, 0.8, 1]}
        style={StyleSheet.absoluteFill}
      />
    </ScrollingBackdrop>
  );
}
