export const HANDLE_LENGTH = { min: 3, max: 20 } as const;
export const MAX_DISPLAY_NAME_LENGTH = 50;
export const MAX_BIO_LENGTH = 300;
export const MAX_LOGLINE_LENGTH = 100;
export const MAX_TOP_MOVIE_COUNT = 4;
export const FORMER_MEMBER_NAME = "Former member";

/** Converts " @Sam_O " to "sam_o". */
export function normalizeHandle(text: string): string {
  return text.trim().replace(/^@/, "").toLowerCase();
}
