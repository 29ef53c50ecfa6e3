const darkColors = {
  background: "#191713",
  surface: "#23201B",
  surfaceRaised: "#332F27",
  divider: "#332F27",
  outline: "#8A8272",
  textPrimary: "#F6F0E4",
  textSecondary: "#B9B09E",
  action: "#C2411B",
  onAction: "#FFFFFF",
  accent: "#FF9E72",
  rating: "#F0C05A",
  success: "#8FD3A4",
  error: "#FFB0A0",
  backdrop: "rgba(0, 0, 0, 0.64)",
};

export type ColorName = keyof typeof darkColors;
export type Colors = Record<ColorName, string>;
export type ThemeName = "dark" | "light";

const lightColors: Colors = {
  background: "#F6F0E4",
  surface: "#FFFCF6",
  surfaceRaised: "#EAE2D2",
  divider: "#EAE2D2",
  outline: "#847C6D",
  textPrimary: "#26231D",
  textSecondary: "#635C4F",
  action: "#C2411B",
  onAction: "#FFFFFF",
  accent: "#A93614",
  rating: "#7F5A00",
  success: "#23603C",
  error: "#B0261A",
  backdrop: "rgba(38, 35, 29, 0.48)",
};

export const themeColors: Record<ThemeName, Colors> = { dark: darkColors, light: lightColors };

/** Top and bottom colors of drawn posters and banners. An avatar uses the top color. */
export const artworkGradients = [
  ["#6B3463", "#2C1229"],
  ["#35589A", "#141F3C"],
  ["#8F6A14", "#45300A"],
  ["#1F6B69", "#0D2C30"],
  ["#9B2C3A", "#3C1016"],
  ["#B5451B", "#4A1A0C"],
  ["#625E57", "#262420"],
] as const;

export const space = { 1: 4, 2: 8, 3: 12, 4: 16, 5: 20, 6: 24, 8: 32, 10: 40 } as const;
export const gutter = space[5];
export const radius = { poster: 6, input: 12, card: 16, pill: 999 } as const;
export const minTouchSize = 44;

export const fontFamilies = {
  heading: "BarlowCondensed_600SemiBold",
  headingBold: "BarlowCondensed_700Bold",
  body: "DMSans_400Regular",
  bodyStrong: "DMSans_600SemiBold",
  figure: "IBMPlexMono_600SemiBold",
} as const;

export const textStyles = {
  display: { fontFamily: fontFamilies.headingBold, fontSize: 34, lineHeight: 40 },
  title: { fontFamily: fontFamilies.heading, fontSize: 24, lineHeight: 29 },
  heading: { fontFamily: fontFamilies.heading, fontSize: 21, lineHeight: 26 },
  label: {
    fontFamily: fontFamilies.heading,
    fontSize: 14,
    lineHeight: 18,
    letterSpacing: 1.2,
    textTransform: "uppercase",
  },
  body: { fontFamily: fontFamilies.body, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fontFamilies.bodyStrong, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fontFamilies.body, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fontFamilies.bodyStrong, fontSize: 13, lineHeight: 18 },
  figureHero: { fontFamily: fontFamilies.figure, fontSize: 34, lineHeight: 42 },
  figureLarge: { fontFamily: fontFamilies.figure, fontSize: 24, lineHeight: 30 },
  figure: { fontFamily: fontFamilies.figure, fontSize: 16, lineHeight: 22 },
  figureSmall: { fontFamily: fontFamilies.figure, fontSize: 12, lineHeight: 16 },
} as const;

export type TextVariant = keyof typeof textStyles;
