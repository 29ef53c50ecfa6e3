type ParsedCategory = { name: string; nominees: { name: string }[] };

const LIST_MARKER_PATTERN = /^([-*•–]|\d{1,2}[.)])\s+/;

/**
 * Reads typed or pasted categories. The first line, a line after a blank line and a line that ends
 * in a colon each name a category. Every other line is a nominee.
 */
export function parseCategories(text: string): ParsedCategory[] {
  const categories: ParsedCategory[] = [];
  const lines = text.split("\n").map((line) => line.trim());
  lines.forEach((line, index) => {
    if (!line) return;
    const name = line.replace(LIST_MARKER_PATTERN, "").replace(/:$/, "");
    const nominees = categories.at(-1)?.nominees;
    // A blank line between a category and its first nominee does not end the category.
    if (!nominees || line.endsWith(":") || (lines[index - 1] === "" && nominees.length > 0)) {
      categories.push({ name, nominees: [] });
    } else {
      nominees.push({ name });
    }
  });
  return categories;
}

/** Splits "Person – Film" and "Film (Country)" into their two parts. Other names have one part. */
export function splitNomineeName(name: string): [headline: string, detail?: string] {
  const [, headline, detail] =
    name.match(/^(.+?) [-–—] (.+)$/) ?? name.match(/^(.+) \((.+)\)$/) ?? [];
  return headline && detail ? [headline, detail] : [name];
}
