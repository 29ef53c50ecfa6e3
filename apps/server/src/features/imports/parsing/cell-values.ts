import { ratingSchema } from "@draftinee/contract/journal";
import { normalizeSearchText } from "@draftinee/domain/search-text";
import { compile } from "html-to-text";

const MAX_INTEGER = 2 ** 31 - 1;
const YEAR_RANGE = { min: 1800, max: 2200 };

/** IMDb writes a title's type in the user's language. An unknown type is matched by its id. */
const NON_FILM_TITLE_TYPE = /serie|episod|folge|podcast|game|gioco|juego|jogo|jeu video|videospiel/;

/** A "<" that opens none of the tags that Letterboxd allows is text, as in "<3" or "<sigh>". */
const LITERAL_ANGLE_BRACKET = /<(?!\/?(a|b|i|em|strong|p|br|blockquote)( [^<>=]*=[^<>]*)? ?\/?>)/gi;

/** A spreadsheet writes TRUE, and a formula's error, in its own language. */
const TRUE_VALUE = /^(yes|y|1|x|true|wahr|vrai|verdadero|verdadeiro|vero|waar|sant|prawda)$/;
const FORMULA_ERROR = /^#[¿¡]?(NAME|NAAM|NOM|NOME|NOMBRE|ERROR|VALUE|VALEUR|VALOR|WERT)[?!]$/;

/** Where the decimal sign is a comma, Excel reads 4.5 as 4 May: "04. Mai", "04.05.2027" or 46511. */
const RATING_AS_DATE = /^\d+[-./] ?(\p{L}|\d+[-./] ?\d)|^\d{5}$/u;

const convertHtml = compile({
  wordwrap: false,
  // Line breaks and spaces are significant in Letterboxd's HTML.
  preserveNewlines: true,
  whitespaceCharacters: "\n",
  limits: { maxDepth: 200 },
  selectors: [
    { selector: "a", options: { hideLinkHrefIfSameAsText: true, linkBrackets: ["(", ")"] } },
  ],
});

/** Accepts a decimal comma. Returns NaN for text that is not a number, and 0 for "". */
function parseNumber(text: string): number {
  return Number(text.normalize("NFKC").replace(",", "."));
}

export function parseInteger(
  text: string,
  { min = 1, max = MAX_INTEGER } = {},
): number | undefined {
  const value = parseNumber(text);
  return Number.isInteger(value) && value >= min && value <= max ? value : undefined;
}

export function parseYear(text: string): number | undefined {
  return parseInteger(text, YEAR_RANGE);
}

/** Converts a rating out of `scale` to stars. */
export function parseRating(text: string, scale: 5 | 10): number | undefined {
  return text ? ratingSchema.safeParse((parseNumber(text) * 5) / scale).data : undefined;
}

export function parseBoolean(text: string): boolean {
  return TRUE_VALUE.test(normalizeSearchText(text));
}

/** A spreadsheet evaluates text that starts with "=", "+" or "-", and saves only the error. */
export function isFormulaError(text: string): boolean {
  return FORMULA_ERROR.test(text);
}

export function isRatingSavedAsDate(text: string): boolean {
  return RATING_AS_DATE.test(text);
}

export function parseImdbId(text: string): string | undefined {
  return /tt\d{7,10}/.exec(text.toLowerCase())?.[0];
}

export function isFilmType(titleType: string): boolean {
  return !NON_FILM_TITLE_TYPE.test(normalizeSearchText(titleType));
}

/** Never ends in half of a surrogate pair, which PostgreSQL cannot store. */
export function truncateText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(/\p{Surrogate}$/u, "");
}

/** Removes the apostrophe that keeps a spreadsheet from evaluating a cell. */
export function unescapeFormula(text: string): string {
  return text.replace(/^'(?=[=+\-@])/, "");
}

export function convertHtmlToText(html: string): string {
  const text = html.replace(/\r\n?/g, "\n");
  if (!/[<&]/.test(text)) return text;
  return convertHtml(text.replace(LITERAL_ANGLE_BRACKET, "&lt;")).trim();
}
