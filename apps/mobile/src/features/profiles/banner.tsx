import type { Profile } from "@draftinee/contract/profiles";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useColors } from "@/shared/theme/theme";
import { getArtwork } from "@/shared/ui/artwork";
import { RemoteImage } from "@/shared/ui/remote-image";

const HEIGHT_BELOW_STATUS_BAR = 170;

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

/** A screen's backdrop. It scrolls away with the content, which would be illegible over it. */
export function BannerBackdrop({ user, scrollOffset }: Props): ReactNode {
  const { background } = useColors();
  const height = useSafeAreaInsets().top + HEIGHT_BELOW_STATUS_BAR;
  const scrollStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -Math.max(0, scrollOffset.get()) }],
  }));
  return (
    <Animated.View aria-hidden style={[styles.backdrop, { height }, scrollStyle]}>
      <BannerImage user={user} />
      <LinearGradient
        colors={[`${background}26`, `${background}80`, `${background}D9`, background]}
        locations={[0, 0.45, 0.8, 1]}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  backdrop: { left: 0, position: "absolute", right: 0, top: 0 },
});
