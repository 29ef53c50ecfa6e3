export const MAX_SEARCH_QUERY_LENGTH = 200;

/** Latin letters that Unicode does not decompose into a base letter and a mark. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ð: "d",
  ı: "i",
  ß: "ss",
};

/** Lowercases `text`, removes accents and apostrophes, and turns other punctuation into spaces. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f]|['’]/g, "")
    .replace(/[æœøłđðıß]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(/&/g, " and ")
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, " ")
    .trim();
}
