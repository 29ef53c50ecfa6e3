// Renders every icon and the splash image from apps/mobile/assets/mark.svg.
import { readFile } from "node:fs/promises";

import { themeColors } from "@draftinee/design-tokens";
import sharp from "sharp";

const ASSET_DIRECTORY = "apps/mobile/assets";
const { accent, action, background, textPrimary } = themeColors.dark;

type Variant = { color: string; backgroundColor?: string; markScale: number; size?: number };

const VARIANTS_BY_NAME: Record<string, Variant> = {
  icon: { color: textPrimary, backgroundColor: action, markScale: 0.62 },
  "icon-dark": { color: accent, backgroundColor: background, markScale: 0.62 },
  "icon-tinted": { color: "white", backgroundColor: "black", markScale: 0.62 },
  // Android's masks keep a circle whose diameter is 66/108 of the image.
  "adaptive-icon": { color: textPrimary, markScale: 0.4 },
  "monochrome-icon": { color: "white", markScale: 0.4 },
  "notification-icon": { color: "white", markScale: 0.88, size: 96 },
  "splash-icon": { color: accent, markScale: 0.66 },
};

function buildSvg(mark: string, variant: Variant): string {
  const { color, backgroundColor = "none", markScale, size = 1024 } = variant;
  const margin = (size * (1 - markScale)) / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" color="${color}">
    <rect width="${size}" height="${size}" fill="${backgroundColor}" />
    <g transform="translate(${margin} ${margin}) scale(${markScale})">${mark}</g>
  </svg>`;
}

const mark = await readFile(`${ASSET_DIRECTORY}/mark.svg`, "utf8");
for (const [name, variant] of Object.entries(VARIANTS_BY_NAME)) {
  const image = sharp(Buffer.from(buildSvg(mark, variant)));
  // The App Store refuses an icon that has an alpha channel.
  if (variant.backgroundColor) image.removeAlpha();
  await image.toFile(`${ASSET_DIRECTORY}/${name}.png`);
}
