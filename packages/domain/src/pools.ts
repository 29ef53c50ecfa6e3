export const MAX_POOL_NAME_LENGTH = 60;
export const MAX_CATEGORY_NAME_LENGTH = 100;
export const MAX_NOMINEE_NAME_LENGTH = 200;
export const MAX_CATEGORY_COUNT = 40;
export const MAX_PLAYER_COUNT = 2000;
export const NOMINEE_COUNT = { min: 2, max: 20 } as const;
export const CATEGORY_POINTS = { min: 1, max: 100 } as const;

export const POINTS_PRESETS = ["weighted", "equal"] as const;
export type PointsPreset = (typeof POINTS_PRESETS)[number];

const BEST_PICTURE_PATTERN = /\bpicture\b|^best film$/i;
const MAJOR_AWARD_PATTERN = /\b(actor|actress|directing|director|screenplay|writing)\b/i;

/** Weighted: 5 for Best Picture, 3 for acting, directing and writing, and 1 for the rest. */
export function getPresetPoints(preset: PointsPreset, categoryName: string): number {
  if (preset === "equal") return 1;
  if (BEST_PICTURE_PATTERN.test(categoryName)) return 5;
  return MAJOR_AWARD_PATTERN.test(categoryName) ? 3 : 1;
}
