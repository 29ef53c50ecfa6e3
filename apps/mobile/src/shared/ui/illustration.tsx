import type { ReactNode } from "react";
import { View } from "react-native";
import { Circle, Path, Svg } from "react-native-svg";

import { useColors } from "@/shared/theme/theme";

/** Line drawings on a 160 × 120 canvas. */
const PATHS_BY_NAME = {
  projector: [
    "M26 56h56a6 6 0 0 1 6 6v22a6 6 0 0 1-6 6H26a6 6 0 0 1-6-6V62a6 6 0 0 1 6-6z",
    "M22 41a15 15 0 1 0 30 0a15 15 0 1 0-30 0M33 41a4 4 0 1 0 8 0a4 4 0 1 0-8 0",
    "M53 37a19 19 0 1 0 38 0a19 19 0 1 0-38 0M67 37a5 5 0 1 0 10 0a5 5 0 1 0-10 0",
    "M88 67l14-6v24l-14-6M32 68h20M32 77h12M46 90l-10 20M62 90l10 20",
    "M112 62l34-16M114 73h36M112 84l34 16",
  ],
  trophy: [
    "M56 22h48v26a24 24 0 0 1-48 0z",
    "M56 30H41v7a17 17 0 0 0 16 17M104 30h15v7a17 17 0 0 1-16 17",
    "M80 72v16M66 88h28l4 14H62zM80 34l3.5 7.5l8 1l-6 5.5l1.5 8l-7-4l-7 4l1.5-8l-6-5.5l8-1z",
    "M28 70v10M23 75h10M132 66v8M128 70h8",
  ],
  ticket: [
    "M26 34h108v16a10 10 0 0 0 0 20v16H26V70a10 10 0 0 0 0-20z",
    "M104 38v5M104 51v5M104 64v5M104 77v5M48 50h40M48 61h28M48 72h18",
  ],
  seats: [
    "M36 16h88v40H36zM75 28l14 8l-14 8z",
    "M26 104V84a8 8 0 0 1 8-8h14a8 8 0 0 1 8 8v20M65 104V84a8 8 0 0 1 8-8h14a8 8 0 0 1 8 8v20",
    "M104 104V84a8 8 0 0 1 8-8h14a8 8 0 0 1 8 8v20M18 104h124",
  ],
  search: [
    "M42 54a32 32 0 1 0 64 0a32 32 0 1 0-64 0M97 77l27 27",
    "M68 38a6 6 0 1 0 12 0a6 6 0 1 0-12 0M68 70a6 6 0 1 0 12 0a6 6 0 1 0-12 0",
    "M52 54a6 6 0 1 0 12 0a6 6 0 1 0-12 0M84 54a6 6 0 1 0 12 0a6 6 0 1 0-12 0",
  ],
  speech: [
    "M34 24h56a8 8 0 0 1 8 8v26a8 8 0 0 1-8 8H56L42 78V66h-8a8 8 0 0 1-8-8V32a8 8 0 0 1 8-8z",
    "M106 50h20a8 8 0 0 1 8 8v24a8 8 0 0 1-8 8h-6v12l-14-12H80a8 8 0 0 1-8-8v-8M42 39h40M42 51h24",
  ],
  tornFilm: [
    "M72 36H18v48h50l8-12l-9-12l10-12zM18 47h54M18 73h54M30 36v11M44 36v11M58 36v11M30 73v11M44 73v11M58 73v11",
    "M90 42h52v48H86l8-12l-9-12l10-12zM96 53h46M95 79h47M106 42v11M118 42v11M130 42v11M106 79v11M118 79v11M130 79v11",
  ],
};

export type IllustrationName = keyof typeof PATHS_BY_NAME;

export function Illustration({
  name,
  width = 160,
}: {
  name: IllustrationName;
  width?: number;
}): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg height={width * 0.75} viewBox="0 0 160 120" width={width}>
        <Circle cx={80} cy={60} fill={colors.accent} opacity={0.08} r={58} />
        <Path
          d={PATHS_BY_NAME[name].join("")}
          fill="none"
          stroke={colors.accent}
          strokeLinecap="round"
          strokeLinejoin="round"
          strokeWidth={2}
        />
      </Svg>
    </View>
  );
}
